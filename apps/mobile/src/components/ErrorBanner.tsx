import { Banner } from "@amical/ui";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { getErrorMessage, hasErrorCode } from "../lib/apiError";

type ErrorBannerProps = { error: unknown; onRetry?: () => void };

/** Explains a failed request. It offers `onRetry` only when the server did not answer. */
export function ErrorBanner({ error, onRetry }: ErrorBannerProps): ReactNode {
  const { t } = useTranslation();
  if (!error) return null;
  const isNetworkError = hasErrorCode(error, "network");
  return (
    <Banner
      tone="danger"
      icon={isNetworkError ? WifiOff : CircleAlert}
      message={getErrorMessage(error)}
      action={
        isNetworkError && onRetry ? { label: t("common.retry"), onPress: onRetry } : undefined
      }
    />
  );
}
