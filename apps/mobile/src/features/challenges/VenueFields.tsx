import { enumValues } from "@amical/api-client";
import { Row, RowGroup, YStack } from "@amical/ui";
import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactNode } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormChoiceField } from "../../components/form/FormChoiceField";
import { AddressField } from "../places/AddressField";
import type { ChallengeValues, Grounds } from "./challengeFormValues";

export function VenueFields({ grounds }: { grounds: Grounds }): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<ChallengeValues>();
  const venue = useWatch({ control, name: "venue" });
  const sideLabel = t(`challenges.side.${venue === "their_ground" ? "away" : "home"}`);
  return (
    <YStack gap="$3">
      <FormChoiceField
        control={control}
        name="venue"
        label={t("challenges.form.venue")}
        options={enumValues.ChallengeVenue.map((value) => ({
          value,
          label: t(`challenges.form.venues.${value}`),
        }))}
        presentation="segments"
      />
      {venue === "other_address" ? (
        <AddressField
          control={control}
          name="address"
          label={t("challenges.form.address")}
          hint={sideLabel}
        />
      ) : (
        <RowGroup>
          <Row icon={MapPin} title={grounds[venue].place} subtitle={sideLabel} />
        </RowGroup>
      )}
    </YStack>
  );
}
