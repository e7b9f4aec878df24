import { memo } from "react";
import { Platform } from "react-native";
import { Marker } from "react-native-maps";

import SYMBOLS from "~/assets/symbols";
import { toNativePoint } from "~/services/map/nativeGeometry";

function SymbolMarker({ lat, lon, symbol, zIndex, title }) {
  const { image, anchor } = SYMBOLS[symbol];
  // Android implements only `image`; on iOS that prop builds a view per marker.
  const imageProps = Platform.OS === "ios" ? { icon: image } : { image };

  return (
    <Marker
      testID={`marker-${symbol}`}
      coordinate={toNativePoint({ lat, lon })}
      anchor={anchor}
      zIndex={zIndex}
      title={title}
      tracksViewChanges={false}
      {...imageProps}
    />
  );
}

// Every prop is a primitive, so rebuilt but equal markers do not re-render.
export default memo(SymbolMarker);
