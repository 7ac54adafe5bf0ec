import { createRef, type ReactNode, type RefObject, useState } from "react";
import { Keyboard, useWindowDimensions } from "react-native";
import ActionSheet, { type ActionSheetRef, ScrollView } from "react-native-actions-sheet";
import { XStack, YStack } from "tamagui";

import { useColors } from "../theme/useColors";
import { Text } from "./Text";

const CORNER_RADIUS = 24;
/** Leaves part of the backdrop visible, to be tapped. */
const MAX_HEIGHT_RATIO = 0.84;

export type SheetController = {
  open: () => void;
  /** iOS shows one modal at a time: navigate or open another sheet in `onClosed`. */
  close: (onClosed?: () => void) => void;
  actionSheetProps: { ref: RefObject<ActionSheetRef | null>; onClose: () => void };
};

function createSheetController(): SheetController {
  const ref = createRef<ActionSheetRef>();
  let pendingCallback: (() => void) | undefined;
  return {
    open() {
      Keyboard.dismiss();
      pendingCallback = undefined;
      ref.current?.show();
    },
    close(onClosed) {
      if (!ref.current?.isOpen()) return onClosed?.();
      pendingCallback = onClosed;
      ref.current.hide();
    },
    actionSheetProps: { ref, onClose: () => pendingCallback?.() },
  };
}

export function useSheet(): SheetController {
  const [controller] = useState(createSheetController);
  return controller;
}

type SheetProps = {
  sheet: SheetController;
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  action?: ReactNode;
  /** Stays visible below the scrolling `children`. */
  footer?: ReactNode;
  /** Mounted only while the sheet is open. */
  children?: ReactNode;
};

export function Sheet({
  sheet,
  title,
  subtitle,
  leading,
  action,
  footer,
  children,
}: SheetProps): ReactNode {
  const colors = useColors();
  const { height: windowHeight } = useWindowDimensions();
  return (
    <ActionSheet
      {...sheet.actionSheetProps}
      gestureEnabled
      defaultOverlayOpacity={0.5}
      backdropProps={{ "aria-hidden": true, tabIndex: -1 }}
      indicatorStyle={{ width: 40, height: 5, marginTop: 10, backgroundColor: colors.borderColor }}
      containerStyle={{
        backgroundColor: colors.surface,
        borderTopLeftRadius: CORNER_RADIUS,
        borderTopRightRadius: CORNER_RADIUS,
      }}
    >
      <YStack
        flexShrink={1}
        maxHeight={windowHeight * MAX_HEIGHT_RATIO}
        gap="$3"
        paddingTop="$2"
        paddingBottom="$4"
        onAccessibilityEscape={() => sheet.close()}
      >
        <XStack alignItems="center" gap="$3" paddingHorizontal="$4">
          {leading}
          <YStack flex={1}>
            <Text role="heading" aria-level={2} variant="subtitle">
              {title}
            </Text>
            {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
          </YStack>
          {action}
        </XStack>
        <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
          <YStack gap="$3" paddingHorizontal="$4">
            {children}
          </YStack>
        </ScrollView>
        {footer && (
          <YStack gap="$2" paddingHorizontal="$4">
            {footer}
          </YStack>
        )}
      </YStack>
    </ActionSheet>
  );
}
