import type { Sport } from "@amical/api-client";
import type { ButtonVariant } from "@amical/ui";
import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { OfflineNotice, OnlineButton } from "../../components/OnlineButton";

type AddTeamButtonProps = {
  /** Preselected in the form. */
  sport?: Sport;
  variant?: ButtonVariant;
};

export function AddTeamButton({ sport, variant }: AddTeamButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <OfflineNotice />
      <OnlineButton
        label={t("teams.add.title")}
        icon={Plus}
        variant={variant}
        onPress={() => router.navigate({ pathname: "/teams/new", params: { sport } })}
      />
    </>
  );
}
