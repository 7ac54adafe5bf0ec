import {
  type AnnouncementDetail,
  type CoachSummary,
  type InterestSummary,
  type TeamSummary,
  useWithdrawInterestMutation,
} from "@amical/api-client";
import { Crest, Row, RowGroup, Section, TextButton, useSheet, useToast } from "@amical/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "../../../components/ConfirmSheet";
import { OfflineNotice } from "../../../components/OnlineButton";
import { useIsOffline } from "../../../store/hooks";

/** The interests that the viewer's teams have shown in `announcement`. */
export function SentInterestsSection({
  announcement,
}: {
  announcement: AnnouncementDetail;
}): ReactNode {
  const { t } = useTranslation();
  const { coach, eligibleTeams, isAnswered } = announcement;
  if (!eligibleTeams.some(({ interest }) => interest)) return null;
  return (
    <Section title={t("announcements.interest.sectionTitle")}>
      <RowGroup>
        {eligibleTeams.map(
          ({ team, interest }) =>
            interest && (
              <SentInterestRow key={interest.id} interest={interest} team={team} poster={coach} />
            ),
        )}
      </RowGroup>
      {isAnswered && <OfflineNotice />}
    </Section>
  );
}

type SentInterestRowProps = { interest: InterestSummary; team: TeamSummary; poster: CoachSummary };

function SentInterestRow({ interest, team, poster }: SentInterestRowProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const isOffline = useIsOffline();
  const sheet = useSheet();
  const [withdrawInterest] = useWithdrawInterestMutation();
  return (
    <>
      <Row
        leading={<Crest team={team} size={38} />}
        title={team.name}
        subtitle={t(`announcements.interest.status.${interest.status}`)}
        trailing={
          interest.status === "pending" && (
            <TextButton
              label={t("announcements.withdraw")}
              color="danger"
              isDisabled={isOffline}
              onPress={sheet.open}
            />
          )
        }
      />
      <ConfirmSheet
        sheet={sheet}
        title={t("announcements.interest.withdrawal.title")}
        message={t("announcements.interest.withdrawal.message", { name: poster.firstName })}
        confirmLabel={t("announcements.interest.withdrawal.confirm")}
        onConfirm={() => withdrawInterest({ id: interest.id }).unwrap()}
        onConfirmed={() => showToast(t("announcements.interest.withdrawal.done"))}
      />
    </>
  );
}
