import { type ReactNode, useEffect, useRef } from "react";
import { Keyboard, type ScrollView as NativeScrollView, TextInput, View } from "react-native";
import { ScrollView } from "react-native-actions-sheet";

/** The space above a text input that holds its label. */
const LABEL_HEIGHT = 32;

/** The scrolling body of a `Sheet`. It keeps the focused field visible when the keyboard shrinks it. */
export function SheetScroll({ children }: { children: ReactNode }): ReactNode {
  const scrollRef = useRef<NativeScrollView>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () => {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) =>
        scrollRef.current?.scrollTo({ y: Math.max(top - LABEL_HEIGHT, 0) }),
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView ref={scrollRef} tabIndex={0} keyboardShouldPersistTaps="handled">
      <View ref={contentRef} style={{ gap: 12, paddingHorizontal: 16 }}>
        {children}
      </View>
    </ScrollView>
  );
}
