import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";

import type { ColorName } from "../theme/themes";
import { useColors } from "../theme/useColors";

type BallProps = { size?: number; color?: ColorName };

export function Ball({ size = 22, color = "color" }: BallProps): ReactNode {
  const colorValue = useColors()[color];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <G fill="none" stroke={colorValue} strokeWidth={1.7} strokeLinejoin="round">
          <Circle cx={12} cy={12} r={10} />
          <Path d="M12 7.6l4.2 3-1.6 5H9.4l-1.6-5z" fill={colorValue} />
          <Path d="M12 7.6V2M16.2 10.6l5.3-1.7M14.6 15.6l3.3 4.5M9.4 15.6l-3.3 4.5M7.8 10.6L2.5 8.9" />
        </G>
      </Svg>
    </View>
  );
}
