import type { AnnouncementDetail } from "@amical/api-client";
import { RowGroup, Section } from "@amical/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { RecentFormRow } from "../../matches/RecentForm";
import { CoachRow } from "../../teams/CoachRow";

export function PosterSection({ announcement }: { announcement: AnnouncementDetail }): ReactNode {
  const { t } = useTranslation();
  const { coach, team, recentForm } = announcement;
  return (
    <Section title={t("announcements.detail.poster")}>
      <RowGroup>
        <CoachRow coach={coach} teamId={team.id} subtitle={t(`enums.region.${coach.region}`)} />
        {recentForm.length > 0 && <RecentFormRow outcomes={recentForm} />}
      </RowGroup>
    </Section>
  );
}
