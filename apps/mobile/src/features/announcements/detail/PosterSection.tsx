import type { AnnouncementDetail } from "@amical/api-client";
import { Avatar, Row, RowGroup, Section, XStack, YStack } from "@amical/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { RecentForm } from "../../matches/RecentForm";
import { openTeamProfile } from "../routes";
import { MessageButton } from "./MessageButton";

export function PosterSection({ announcement }: { announcement: AnnouncementDetail }): ReactNode {
  const { t } = useTranslation();
  const { coach, team, recentForm } = announcement;
  return (
    <Section title={t("announcements.detail.poster")}>
      <RowGroup>
        <XStack alignItems="center" gap="$3">
          <YStack flex={1}>
            <Row
              leading={<Avatar person={coach} size={38} />}
              title={`${coach.firstName} ${coach.lastName}`}
              subtitle={t(`enums.region.${coach.region}`)}
              trailing={null}
              onPress={() => openTeamProfile(team)}
            />
          </YStack>
          <MessageButton coach={coach} />
        </XStack>
        {recentForm.length > 0 && (
          <Row
            title={t("announcements.detail.recentForm")}
            trailing={<RecentForm outcomes={recentForm} maxCount={5} />}
          />
        )}
      </RowGroup>
    </Section>
  );
}
