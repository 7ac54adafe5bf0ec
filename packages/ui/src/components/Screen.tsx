import { createContext, type ReactNode, use, useState } from "react";
import type { ScrollViewProps } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { YStack } from "tamagui";

const SCREEN_MARGIN = 16;
const FOOTER_PADDING = 12;
/** Room below the caret for the rest of its field and an error message. */
const DEFAULT_CARET_MARGIN = 56;

const FooterHeightContext = createContext(0);

type ScreenProps = {
  /** The main actions, in a bar that stays above the home indicator and the keyboard. */
  footer?: ReactNode;
  /** For a screen whose header draws under the status bar and applies the top inset itself. */
  isUnderStatusBar?: boolean;
  children: ReactNode;
};

export function Screen({ footer, isUnderStatusBar, children }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <YStack flex={1} paddingTop={isUnderStatusBar ? 0 : insets.top} backgroundColor="$background">
      <YStack flex={1}>
        <FooterHeightContext value={footer ? footerHeight : 0}>{children}</FooterHeightContext>
      </YStack>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - insets.bottom)}
        >
          <YStack
            gap="$2"
            paddingHorizontal={SCREEN_MARGIN}
            paddingTop={FOOTER_PADDING}
            paddingBottom={FOOTER_PADDING + insets.bottom}
            borderTopWidth={1}
            borderColor="$borderColor"
            backgroundColor="$surface"
          >
            {footer}
          </YStack>
        </KeyboardStickyView>
      )}
    </YStack>
  );
}

type ScreenScrollProps = Pick<ScrollViewProps, "refreshControl" | "children"> & {
  /** The space kept visible below the caret while the keyboard is open. */
  caretMargin?: number;
};

/** The scrolling body of a `Screen`. It keeps the focused field above the keyboard and the footer. */
export function ScreenScroll({
  refreshControl,
  caretMargin = DEFAULT_CARET_MARGIN,
  children,
}: ScreenScrollProps): ReactNode {
  const insets = useSafeAreaInsets();
  const footerHeight = use(FooterHeightContext);
  return (
    <KeyboardAwareScrollView
      tabIndex={0}
      bottomOffset={footerHeight + caretMargin}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
    >
      <YStack
        gap="$4"
        paddingHorizontal={SCREEN_MARGIN}
        paddingTop="$2"
        paddingBottom={SCREEN_MARGIN + (footerHeight > 0 ? 0 : insets.bottom)}
      >
        {children}
      </YStack>
    </KeyboardAwareScrollView>
  );
}
