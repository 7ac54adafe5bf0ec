import { type Schedule, useCreateChallengeMutation, useGetMatchQuery } from "@amical/api-client";
import { Card, Field, Screen, ScreenScroll, useToast } from "@amical/ui";
import { zodResolver } from "@hookform/resolvers/zod";
import { skipToken } from "@reduxjs/toolkit/query";
import { randomUUID } from "expo-crypto";
import Send from "lucide-react-native/icons/send";
import { type ReactNode, useState } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ActionButton } from "../../components/ActionButton";
import { DiscardGuard } from "../../components/form/DiscardGuard";
import { FormTextField } from "../../components/form/FormTextField";
import { useFormSubmission } from "../../components/form/useFormSubmission";
import { ScreenHeader } from "../../components/ScreenHeader";
import { formatSchedule } from "../../lib/dates";
import { goBack } from "../../lib/navigation";
import { KickoffFields } from "../matches/KickoffFields";
import { usePushPrompt } from "../notifications/usePushPrompt";
import { ADDRESS_CARET_MARGIN } from "../places/AddressField";
import { TeamHeading } from "../teams/TeamHeading";
import { formatTeamName } from "../teams/teamLabels";
import { TeamPreferences } from "../teams/TeamPreferences";
import {
  buildDefaultValues,
  type ChallengeParams,
  challengeSchema,
  type ChallengeValues,
  getChosenLocation,
  getGrounds,
  type ValidChallengeValues,
} from "./challengeFormValues";
import { ChallengeWarnings } from "./ChallengeWarnings";
import { PairingFields } from "./PairingFields";
import type { Pairing } from "./pairings";
import { RescheduleNotice } from "./RescheduleNotice";
import { VenueFields } from "./VenueFields";

type LocalSchedule = Pick<Schedule, "date" | "time" | "place">;

function isSameSchedule(first: LocalSchedule, second: LocalSchedule): boolean {
  return first.date === second.date && first.time === second.time && first.place === second.place;
}

type ChallengeFormProps = {
  title: string;
  pairings: Pairing[];
  defaultPairing: Pairing;
  params: ChallengeParams;
};

export function ChallengeForm({
  title,
  pairings,
  defaultPairing,
  params,
}: ChallengeFormProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const promptForPush = usePushPrompt();
  const [createChallenge] = useCreateChallengeMutation();
  const [clientId] = useState(randomUUID);
  const [selectedPairing, setSelectedPairing] = useState<Pairing>();
  // The default changes when a refetch brings a team that the cached profile lacked.
  const pairing = selectedPairing ?? defaultPairing;
  const { replacedMatchId } = params;
  const { data: replacedMatch } = useGetMatchQuery(
    replacedMatchId ? { id: replacedMatchId } : skipToken,
  );
  const grounds = getGrounds(pairing, params);
  const form = useForm<ChallengeValues, unknown, ValidChallengeValues>({
    resolver: zodResolver(challengeSchema),
    defaultValues: buildDefaultValues(defaultPairing, params),
  });
  const submission = useFormSubmission(form, async (values) => {
    const challengeCreation = {
      ...getChosenLocation(values, grounds),
      date: values.date,
      time: values.time,
      venue: values.venue,
      note: values.note,
      fromTeamId: pairing.ownTeam.id,
      toTeamId: pairing.opponentTeam.id,
      replacedMatchId,
      clientId,
    };
    if (replacedMatch && isSameSchedule(replacedMatch, challengeCreation))
      return form.setError("date", { message: t("challenges.reschedule.unchanged") });
    await createChallenge({ challengeCreation }).unwrap();
    showToast(t("challenges.form.sent"));
    goBack();
    promptForPush();
  });

  return (
    <Screen
      footer={
        <ActionButton
          label={t(replacedMatchId ? "challenges.reschedule.submit" : "challenges.form.submit")}
          variant="accent"
          icon={Send}
          action={submission}
        />
      }
    >
      <ScreenHeader title={title} navigationKind="close" />
      <ScreenScroll caretMargin={ADDRESS_CARET_MARGIN}>
        {replacedMatch && (
          <Card>
            <TeamHeading
              team={pairing.opponentTeam}
              title={formatTeamName(pairing.opponentTeam)}
              subtitle={formatSchedule(replacedMatch)}
            />
          </Card>
        )}
        {replacedMatchId ? (
          <RescheduleNotice />
        ) : (
          <PairingFields pairings={pairings} value={pairing} onChange={setSelectedPairing} />
        )}
        <Field label={t("challenges.form.preferences")}>
          <TeamPreferences team={pairing.opponentTeam} />
        </Field>
        <FormProvider {...form}>
          <KickoffFields />
          <ChallengeWarnings
            pairing={pairing}
            grounds={grounds}
            replacedMatchId={replacedMatchId}
          />
          <VenueFields grounds={grounds} />
        </FormProvider>
        <FormTextField
          control={form.control}
          name="note"
          label={t("challenges.form.note")}
          placeholder={t("challenges.form.notePlaceholder")}
          multiline
        />
      </ScreenScroll>
      <DiscardGuard control={form.control} />
    </Screen>
  );
}
