import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { YStack } from "tamagui";

import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

const DIAMETER = 58;
const MARGIN = 16;

/** The bottom padding that lets the last row of a list scroll above the button. */
export const FLOATING_BUTTON_INSET = DIAMETER + 2 * MARGIN;

type FloatingButtonProps = { label: string; onPress: () => void; isDisabled?: boolean };

export function FloatingButton({ label, onPress, isDisabled }: FloatingButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={{ position: "absolute", right: MARGIN, bottom: MARGIN }}
    >
      <YStack
        width={DIAMETER}
        height={DIAMETER}
        alignItems="center"
        justifyContent="center"
        borderRadius="$round"
        backgroundColor={isDisabled ? "$borderColor" : "$accent"}
        boxShadow="0 6px 14px rgba(0, 0, 0, 0.24)"
      >
        <Icon icon={Plus} size={28} color={isDisabled ? "colorSecondary" : "onAccent"} />
      </YStack>
    </Touchable>
  );
}
