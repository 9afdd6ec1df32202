import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { G, Path, Rect, Svg } from "react-native-svg";

import { mapColors } from "@/constants/mapStyle";

/** A drawn street map that fills its parent. */
export function FakeMapBackground(): ReactElement {
  return (
    <View aria-hidden style={styles.background}>
      <Svg viewBox="0 0 390 240" width="100%" height="100%" preserveAspectRatio="xMidYMid slice">
        <Rect width={390} height={240} fill={mapColors.land} />
        <Rect x={266} y={18} width={80} height={52} rx={14} fill={mapColors.park} />
        <Rect x={44} y={80} width={48} height={30} rx={10} fill={mapColors.park} />
        <G fill="none">
          <Path d="M-10 170c70-40 110 22 190 2s120-74 220-50" stroke={mapColors.water} strokeWidth={26} />
          <Path
            d="M28 0l20 240M168 0l6 240M208 0l-6 76M300 86l14 154M362 0l-8 240M0 22l250 14M0 124l240-14M0 204l390 14M236 176l154 4"
            stroke={mapColors.street}
            strokeWidth={2.5}
          />
          <Path d="M0 62l390 30M88 0l44 240M252 0l-22 240" stroke={mapColors.mainRoad} strokeWidth={6} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  background: { position: "absolute", inset: 0, pointerEvents: "none" },
});
