import type { ButtonProps } from "@amical/ui";
import type { ReactNode } from "react";

import { ErrorBanner } from "./ErrorBanner";
import { OfflineNotice, OnlineButton } from "./OnlineButton";
import type { Action } from "./useAction";

type ActionButtonProps = Omit<ButtonProps, "onPress" | "isLoading"> & { action: Action };

/** The main button of a footer, below the error of its last run or the reason it is disabled. */
export function ActionButton({ action, ...buttonProps }: ActionButtonProps): ReactNode {
  return (
    <>
      <ErrorBanner error={action.error} onRetry={action.run} />
      <OfflineNotice />
      <OnlineButton {...buttonProps} isLoading={action.isRunning} onPress={action.run} />
    </>
  );
}
