import { Icon, PickerField, XStack, YStack } from "@amical/ui";
import { parseISO } from "date-fns/parseISO";
import Calendar from "lucide-react-native/icons/calendar";
import Clock from "lucide-react-native/icons/clock";
import { type ReactNode, useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useAdapters } from "../../adapters/context";
import { formatIsoDate, formatShortDate, formatTime } from "../../lib/dates";

type KickoffValues = { date: string; time: string };

/** The `date` (YYYY-MM-DD) and `time` (HH:MM) fields of the enclosing `FormProvider`. */
export function KickoffFields(): ReactNode {
  const { t } = useTranslation();
  const { DateTimePicker } = useAdapters();
  const [today] = useState(() => new Date());
  const date = useController<KickoffValues>({ name: "date" });
  const time = useController<KickoffValues>({ name: "time" });
  const pickerValue = parseISO(`${date.field.value}T${time.field.value}`);

  return (
    <XStack gap="$3">
      <YStack flex={4}>
        <DateTimePicker
          mode="date"
          label={t("common.date")}
          value={pickerValue}
          minimumDate={today}
          onChange={(value) => date.field.onChange(formatIsoDate(value))}
          renderTrigger={(openPicker) => (
            <PickerField
              label={t("common.date")}
              valueText={formatShortDate(date.field.value)}
              error={date.fieldState.error?.message}
              leading={<Icon icon={Calendar} size={18} />}
              onPress={openPicker}
            />
          )}
        />
      </YStack>
      <YStack flex={3}>
        <DateTimePicker
          mode="time"
          label={t("common.time")}
          value={pickerValue}
          onChange={(value) => time.field.onChange(formatTime(value))}
          renderTrigger={(openPicker) => (
            <PickerField
              label={t("common.time")}
              valueText={time.field.value}
              error={time.fieldState.error?.message}
              leading={<Icon icon={Clock} size={18} />}
              onPress={openPicker}
            />
          )}
        />
      </YStack>
    </XStack>
  );
}
