import { TextButton, useToast } from "@amical/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useAdapters } from "../../adapters/context";

export function DirectionsButton({ address }: { address: string }): ReactNode {
  const { t } = useTranslation();
  const { openDirections } = useAdapters();
  const showToast = useToast();
  return (
    <TextButton
      label={t("places.directions")}
      onPress={() =>
        openDirections(address).catch(() => showToast(t("places.noMapsApp"), "danger"))
      }
    />
  );
}
