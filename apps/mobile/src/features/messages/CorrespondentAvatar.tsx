import type { CoachSummary } from "@amical/api-client";
import { Avatar, Icon, YStack } from "@amical/ui";
import User from "lucide-react-native/icons/user";
import type { ReactNode } from "react";

/** The avatar of `coach`, or a generic one when the coach is not in the cache. */
export function CorrespondentAvatar({ coach }: { coach: CoachSummary | undefined }): ReactNode {
  if (coach) return <Avatar person={coach} />;
  return (
    <YStack padding="$3" borderRadius="$round" backgroundColor="$surfaceMuted">
      <Icon icon={User} color="colorSecondary" />
    </YStack>
  );
}
