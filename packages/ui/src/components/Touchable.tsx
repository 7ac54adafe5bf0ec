import type { ReactNode } from "react";
import { Pressable, type PressableProps, type ViewStyle } from "react-native";

const PRESSED_STYLE = { opacity: 0.65 };

type TouchableProps = Omit<PressableProps, "style"> & { style?: ViewStyle };

/** The base of every control: a button role and visual feedback on press. */
export function Touchable({ style, ...pressableProps }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && PRESSED_STYLE]}
      {...pressableProps}
    />
  );
}
