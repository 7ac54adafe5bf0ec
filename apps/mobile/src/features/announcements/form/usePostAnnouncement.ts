import { api, useCreateAnnouncementMutation } from "@amical/api-client";
import { useToast } from "@amical/ui";
import { randomUUID } from "expo-crypto";
import { notificationAsync } from "expo-haptics";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { z } from "zod/mini";

import { useAppDispatch } from "../../../store/hooks";
import { usePushPrompt } from "../../notifications/usePushPrompt";
import type { announcementSchema } from "./formValues";

/** Returns a function that posts the form's values, and replaces the form with the announcement. */
export function usePostAnnouncement(): (
  values: z.output<typeof announcementSchema>,
) => Promise<void> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const promptForPush = usePushPrompt();
  const [createAnnouncement] = useCreateAnnouncementMutation();
  const [clientId] = useState(randomUUID);

  return async ({ place, ...values }) => {
    const announcement = await createAnnouncement({
      announcementCreation: { ...values, ...place, clientId },
    }).unwrap();
    const { id } = announcement;
    dispatch(
      api.util.upsertQueryEntries([
        { endpointName: "getAnnouncement", arg: { id }, value: announcement },
      ]),
    );
    void notificationAsync();
    showToast(t("announcements.form.posted"));
    router.replace(`/announcements/${id}`);
    promptForPush();
  };
}
