import {
  type AbuseSubjectType,
  enumValues,
  fieldLimits,
  useCreateAbuseReportMutation,
} from "@amical/api-client";
import { Banner, Sheet, type SheetController } from "@amical/ui";
import { zodResolver } from "@hookform/resolvers/zod";
import { randomUUID } from "expo-crypto";
import Info from "lucide-react-native/icons/info";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod/mini";

import { ActionButton } from "../../components/ActionButton";
import { FormChoiceField } from "../../components/form/FormChoiceField";
import { FormTextField } from "../../components/form/FormTextField";
import { useFormSubmission } from "../../components/form/useFormSubmission";
import { buildTextSchema, REQUIRED } from "../../lib/validation";

const reportSchema = z.object({
  reason: z.enum(enumValues.AbuseReason, REQUIRED),
  note: buildTextSchema(fieldLimits.AbuseReportCreation.note),
});

/** For a conversation, `id` is that of the other coach. */
export type ReportSubject = { type: AbuseSubjectType; id: string };

type ReportSheetProps = {
  sheet: SheetController;
  subject: ReportSubject;
  /** Called once the report is stored and the sheet has closed. */
  onSent: () => void;
};

export function ReportSheet({ sheet, subject, onSent }: ReportSheetProps): ReactNode {
  const { t } = useTranslation();
  const [createAbuseReport] = useCreateAbuseReportMutation();
  const [clientId, setClientId] = useState(randomUUID);
  const form = useForm({ resolver: zodResolver(reportSchema), defaultValues: { note: "" } });
  const submission = useFormSubmission(form, async (values) => {
    const report = { ...values, subjectType: subject.type, subjectId: subject.id, clientId };
    await createAbuseReport({ abuseReportCreation: report }).unwrap();
    sheet.close(() => {
      form.reset();
      setClientId(randomUUID());
      onSent();
    });
  });
  const reasonOptions = enumValues.AbuseReason.map((reason) => ({
    value: reason,
    label: t(`moderation.report.reasons.${reason}`),
  }));

  return (
    <Sheet
      sheet={sheet}
      title={t(`moderation.report.title.${subject.type}`)}
      subtitle={t("moderation.report.confidentiality")}
      footer={<ActionButton label={t("moderation.report.submit")} action={submission} />}
    >
      {subject.type === "conversation" && (
        <Banner tone="neutral" icon={Info} message={t("moderation.report.conversationNotice")} />
      )}
      <FormChoiceField
        control={form.control}
        name="reason"
        label={t("moderation.report.reason")}
        options={reasonOptions}
        presentation="chips"
      />
      <FormTextField
        control={form.control}
        name="note"
        label={t("moderation.report.note")}
        placeholder={t("moderation.report.notePlaceholder")}
        multiline
      />
    </Sheet>
  );
}
