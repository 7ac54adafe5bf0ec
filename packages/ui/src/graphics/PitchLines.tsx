import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Line, Rect } from "react-native-svg";

import { brandColors } from "../theme/themes";

/** Faint pitch markings that fill their parent, behind the content of a navy match card. */
export function PitchLines(): ReactNode {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <G fill="none" stroke={brandColors.white} strokeOpacity={0.08} strokeWidth={2}>
          <Line x1="50%" y1="0" x2="50%" y2="100%" />
          <Circle cx="50%" cy="56%" r={58} />
          <Rect x="-2%" y="30%" width="12%" height="52%" />
          <Rect x="90%" y="30%" width="12%" height="52%" />
        </G>
      </Svg>
    </View>
  );
}
