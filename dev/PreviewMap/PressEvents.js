import { useEffect, useRef } from "react";
import { useMapEvents } from "react-leaflet";

import wrapLongitude from "~/lib/geo/wrapLongitude";

const LONG_PRESS_MS = 500;
const PRIMARY_BUTTON = 0;

const getPoint = ({ latlng }) => ({
  lat: latlng.lat,
  lon: wrapLongitude(latlng.lng),
});

/** Reports a click as a press, and a held or right click as a long press. */
export default function PressEvents({ onPress, onLongPress }) {
  const timerRef = useRef(null);
  const isLongPressRef = useRef(false);

  const cancelTimer = () => clearTimeout(timerRef.current);
  useEffect(() => cancelTimer, []);

  useMapEvents({
    mousedown(event) {
      isLongPressRef.current = false;
      if (event.originalEvent.button !== PRIMARY_BUTTON) return;
      timerRef.current = setTimeout(() => {
        isLongPressRef.current = true;
        onLongPress?.(getPoint(event));
      }, LONG_PRESS_MS);
    },
    mouseup: cancelTimer,
    dragstart: cancelTimer,
    contextmenu(event) {
      cancelTimer();
      onLongPress?.(getPoint(event));
    },
    click(event) {
      if (!isLongPressRef.current) onPress?.(getPoint(event));
    },
  });

  return null;
}
