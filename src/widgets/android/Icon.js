import { SvgWidget } from "react-native-android-widget";

/** In a 24 × 24 view box. */
const SHAPES = {
  bolt: '<path d="M14.5 2.5 6.5 13.5H11l-1.5 8 8-11H13Z"/>',
  radar:
    '<circle cx="12" cy="12" r="10" fill="none"/><circle cx="12" cy="12" r="5.5" fill="none"/><circle cx="12" cy="12" r="1"/>',
  alert:
    '<circle cx="12" cy="12" r="10" fill="none"/><path d="M12 6.5V13M12 15.5v2"/>',
  arrow: '<path d="M12 4 5.5 19.5 12 16.5l6.5 3Z"/>',
};

export default function Icon({ name, sizeDp, color, rotationDeg = 0 }) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24">
    <g fill="${color}" stroke="${color}" stroke-width="2" stroke-linejoin="round"
      transform="rotate(${rotationDeg} 12 12)">${SHAPES[name]}</g>
  </svg>`;
  return <SvgWidget svg={svg} style={{ width: sizeDp, height: sizeDp }} />;
}
