import {
  type OwnTeam,
  useArchiveTeamMutation,
  useListTeamOpenItemsQuery,
} from "@amical/api-client";
import { Row, RowGroup, useSheet, useToast } from "@amical/ui";
import { router } from "expo-router";
import Archive from "lucide-react-native/icons/archive";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "../../components/ConfirmSheet";
import { useIsOffline } from "../../store/hooks";
import { OpenItemList } from "../moderation/OpenItemList";

type ArchiveTeamRowProps = {
  team: OwnTeam;
  /** Called before the sheet closes and the screen is left. */
  onArchived: () => void;
};

export function ArchiveTeamRow({ team, onArchived }: ArchiveTeamRowProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const sheet = useSheet();
  const isOffline = useIsOffline();
  const [archiveTeam] = useArchiveTeamMutation();

  function returnToProfile(): void {
    showToast(t("teams.archive.done"));
    router.dismissTo("/profile");
  }

  return (
    <>
      <RowGroup>
        <Row
          icon={Archive}
          tone="danger"
          title={t("teams.archive.action")}
          isDisabled={isOffline}
          onPress={sheet.open}
        />
      </RowGroup>
      <ConfirmSheet
        sheet={sheet}
        title={t("teams.archive.title", { name: team.name })}
        message={t("teams.archive.message")}
        confirmLabel={t("teams.archive.confirm")}
        onConfirm={() => archiveTeam({ id: team.id }).unwrap().then(onArchived)}
        onConfirmed={returnToProfile}
      >
        <TeamOpenItems teamId={team.id} />
      </ConfirmSheet>
    </>
  );
}

/** A component of its own, so that the list is fetched each time the sheet opens. */
function TeamOpenItems({ teamId }: { teamId: string }): ReactNode {
  const openItemsQuery = useListTeamOpenItemsQuery({ id: teamId });
  return <OpenItemList query={openItemsQuery} />;
}
