import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { createContext, type ReactNode, use, useCallback, useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { XStack } from "tamagui";

import { Icon } from "./Icon";
import { Text } from "./Text";

type ToastTone = "success" | "danger";
type ToastContent = { message: string; tone: ToastTone };
type ShowToast = (message: string, tone?: ToastTone) => void;

const DURATION_MS: Record<ToastTone, number> = { success: 3000, danger: 6000 };

const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error("useToast must be called inside UiProvider");
  return showToast;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<ToastContent | null>(null);
  const showToast = useCallback<ShowToast>((message, tone = "success") => {
    setToast({ message, tone });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), DURATION_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast {...toast} />}
    </ToastContext>
  );
}

function Toast({ message, tone }: ToastContent): ReactNode {
  const insets = useSafeAreaInsets();
  const isSuccess = tone === "success";
  return (
    <Animated.View
      entering={FadeIn.duration(150)}
      style={{
        position: "absolute",
        top: insets.top + 8,
        left: 16,
        right: 16,
        alignItems: "center",
        pointerEvents: "none",
      }}
    >
      <XStack
        maxWidth="100%"
        alignItems="center"
        gap="$2"
        paddingHorizontal="$4"
        paddingVertical="$3"
        borderRadius="$button"
        backgroundColor={isSuccess ? "$color" : "$danger"}
        boxShadow="0 6px 18px rgba(0, 0, 0, 0.25)"
      >
        <Icon icon={isSuccess ? CircleCheck : CircleAlert} size={18} color="background" />
        <Text role="status" variant="label" color="$background" flexShrink={1}>
          {message}
        </Text>
      </XStack>
    </Animated.View>
  );
}
