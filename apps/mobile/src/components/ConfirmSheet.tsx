import { Button, type ButtonVariant, Sheet, type SheetController, Text } from "@amical/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ErrorBanner } from "./ErrorBanner";
import { useAction } from "./useAction";

type ConfirmButtonsProps = {
  sheet: SheetController;
  confirmLabel: string;
  cancelLabel?: string;
  variant?: ButtonVariant;
  isDisabled?: boolean;
  /** The request. If it fails, the sheet stays open and shows the error. */
  onConfirm?: () => Promise<unknown>;
  /** Called once `onConfirm` has succeeded and the sheet has closed. */
  onConfirmed?: () => void;
};

type ConfirmSheetProps = ConfirmButtonsProps & {
  title: string;
  /** The consequence of confirming. */
  message: string;
  children?: ReactNode;
};

export function ConfirmSheet({
  title,
  message,
  children,
  ...buttonsProps
}: ConfirmSheetProps): ReactNode {
  return (
    <Sheet sheet={buttonsProps.sheet} title={title} footer={<ConfirmButtons {...buttonsProps} />}>
      <Text variant="secondary">{message}</Text>
      {children}
    </Sheet>
  );
}

function ConfirmButtons({
  sheet,
  confirmLabel,
  cancelLabel,
  variant = "danger",
  isDisabled,
  onConfirm,
  onConfirmed,
}: ConfirmButtonsProps): ReactNode {
  const { t } = useTranslation();
  const confirmation = useAction(async () => {
    await onConfirm?.();
    await new Promise<void>((resolve) => sheet.close(resolve));
    onConfirmed?.();
  });
  return (
    <>
      <ErrorBanner error={confirmation.error} />
      <Button
        label={confirmLabel}
        variant={variant}
        isDisabled={isDisabled}
        isLoading={confirmation.isRunning}
        onPress={confirmation.run}
      />
      <Button label={cancelLabel ?? t("common.cancel")} variant="secondary" onPress={sheet.close} />
    </>
  );
}
