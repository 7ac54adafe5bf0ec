import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { ColorName } from "../theme/themes";
import { useColors } from "../theme/useColors";

type IconProps = { icon: LucideIcon; size?: number; color?: ColorName; isFilled?: boolean };

/** A decorative icon. The control that contains it carries the accessibility label. */
export function Icon({ icon: Glyph, size = 20, color = "color", isFilled }: IconProps): ReactNode {
  const colorValue = useColors()[color];
  return (
    <View aria-hidden>
      <Glyph size={size} color={colorValue} fill={isFilled ? colorValue : "none"} />
    </View>
  );
}
