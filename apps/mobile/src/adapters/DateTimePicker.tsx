import { PickerModal, useColors, useThemeName } from "@amical/ui";
import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Platform } from "react-native";

import type { DateTimePickerProps } from "./types";

function AndroidDateTimePicker({
  mode,
  value,
  minimumDate,
  onChange,
  renderTrigger,
}: DateTimePickerProps): ReactNode {
  return renderTrigger(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      is24Hour: true,
      onValueChange: (_event, date) => onChange(date),
    }),
  );
}

function IosDateTimePicker({
  mode,
  label,
  value,
  minimumDate,
  onChange,
  renderTrigger,
}: DateTimePickerProps): ReactNode {
  const { t, i18n } = useTranslation();
  const colors = useColors();
  const themeName = useThemeName();
  const [isOpen, setIsOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      {renderTrigger(openPicker)}
      <PickerModal
        isOpen={isOpen}
        title={label}
        closeLabel={t("common.done")}
        onClose={() => setIsOpen(false)}
      >
        <NativeDateTimePicker
          mode={mode}
          display={mode === "date" ? "inline" : "spinner"}
          locale={i18n.language === "fr" ? "fr-FR" : "en-GB"}
          themeVariant={themeName}
          accentColor={colors.primary}
          minuteInterval={5}
          value={value}
          minimumDate={minimumDate}
          onValueChange={(_event, date) => onChange(date)}
        />
      </PickerModal>
    </>
  );
}

export const DateTimePicker = Platform.OS === "android" ? AndroidDateTimePicker : IosDateTimePicker;
