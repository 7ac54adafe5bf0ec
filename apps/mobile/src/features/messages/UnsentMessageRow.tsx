import { Icon, Text, TextButton, XStack, YStack } from "@amical/ui";
import Clock from "lucide-react-native/icons/clock";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { joinDetails } from "../../lib/text";
import { useAppDispatch } from "../../store/hooks";
import { rejectionDismissed } from "../../store/offlineQueue/slice";
import { MessageBubble } from "./MessageBubble";
import { editRejectedMessage, getRejectionMessage, type UnsentMessage } from "./unsentMessages";

type UnsentMessageRowProps = { message: UnsentMessage; isEditable: boolean };

export function UnsentMessageRow({ message, isEditable }: UnsentMessageRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <YStack alignItems="flex-end" gap="$1" paddingBottom="$3">
      <MessageBubble text={message.text} variant={message.error ? "rejected" : "pending"} />
      {message.error ? (
        <>
          <Text role="alert" variant="badge" color="$danger" textAlign="right">
            {joinDetails(t("messages.notSent"), getRejectionMessage(message.error))}
          </Text>
          <RejectionActions message={message} isEditable={isEditable} />
        </>
      ) : (
        <XStack alignItems="center" gap="$1">
          <Icon icon={Clock} size={13} color="colorSecondary" />
          <Text variant="caption" fontSize={12}>
            {t("messages.sending")}
          </Text>
        </XStack>
      )}
    </YStack>
  );
}

function RejectionActions({ message, isEditable }: UnsentMessageRowProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <XStack gap="$5" marginVertical={-6}>
      {isEditable && (
        <TextButton
          icon={Pencil}
          label={t("messages.edit")}
          onPress={() => dispatch(editRejectedMessage(message))}
        />
      )}
      <TextButton
        icon={Trash}
        color="danger"
        label={t("common.delete")}
        onPress={() => dispatch(rejectionDismissed(message.clientId))}
      />
    </XStack>
  );
}
