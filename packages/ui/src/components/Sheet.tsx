import { type ReactNode, useEffect, useState } from "react";
import { useWindowDimensions } from "react-native";
import ActionSheet from "react-native-actions-sheet";
import { XStack, YStack } from "tamagui";

import { useColors } from "../theme/useColors";
import { createSheetQueue, SheetQueueContext } from "./sheetQueue";
import { SheetScroll } from "./SheetScroll";
import { Text } from "./Text";
import type { SheetController } from "./useSheet";

const CORNER_RADIUS = 24;
/** Leaves part of the backdrop visible, to be tapped. */
const MAX_HEIGHT_RATIO = 0.84;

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

export function Sheet(props: SheetProps): ReactNode {
  const { sheet } = props;
  const colors = useColors();
  // A sheet can be unmounted while it waits in the queue.
  useEffect(() => sheet.leaveQueue, [sheet]);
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
      <SheetContent {...props} />
    </ActionSheet>
  );
}

function SheetContent({
  sheet,
  title,
  subtitle,
  leading,
  action,
  footer,
  children,
}: SheetProps): ReactNode {
  const { height: windowHeight } = useWindowDimensions();
  const [nestedSheetQueue] = useState(createSheetQueue);
  useEffect(() => sheet.leaveQueue, [sheet]);
  return (
    <SheetQueueContext value={nestedSheetQueue}>
      <YStack
        flexShrink={1}
        maxHeight={windowHeight * MAX_HEIGHT_RATIO}
        gap="$3"
        paddingTop="$2"
        paddingBottom="$4"
        // A collapsed view would not receive VoiceOver's escape gesture.
        collapsable={false}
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
        <SheetScroll>{children}</SheetScroll>
        {footer && (
          <YStack gap="$2" paddingHorizontal="$4">
            {footer}
          </YStack>
        )}
      </YStack>
    </SheetQueueContext>
  );
}
