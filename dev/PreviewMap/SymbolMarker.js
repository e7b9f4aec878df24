import { Asset } from "expo-asset";
import { Icon } from "leaflet";
import { memo } from "react";
import { Marker, Popup, useMap } from "react-leaflet";

import SYMBOLS from "~/assets/symbols";

// Leaflet adds a marker's y in pixels to its z-index.
const Z_INDEX_STEP = 100_000;

const SymbolIcon = Icon.extend({
  createIcon(previousElement) {
    const element = Icon.prototype.createIcon.call(this, previousElement);
    element.dataset.testid = `marker-${this.options.symbol}`;
    return element;
  },
});

function createIcon(symbol) {
  const { image, sizeDp, anchor } = SYMBOLS[symbol];
  return new SymbolIcon({
    symbol,
    // For the web, Metro resolves only the 1x file, which looks blurred.
    iconUrl: Asset.fromModule(image).uri.replace(".png", "@3x.png"),
    iconSize: [sizeDp, sizeDp],
    iconAnchor: [anchor.x * sizeDp, anchor.y * sizeDp],
    popupAnchor: [0, -anchor.y * sizeDp],
  });
}

function SymbolMarker({ lat, lon, symbol, zIndex, title }) {
  const map = useMap();

  return (
    <Marker
      position={[lat, lon]}
      icon={createIcon(symbol)}
      zIndexOffset={zIndex * Z_INDEX_STEP}
      alt={title ?? ""}
      keyboard={false}
      eventHandlers={{ click: ({ latlng }) => map.fire("click", { latlng }) }}
    >
      {title && (
        <Popup closeButton={false} autoPan={false} minWidth={0}>
          {title}
        </Popup>
      )}
    </Marker>
  );
}

export default memo(SymbolMarker);
