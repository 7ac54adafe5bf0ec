import type { DateTimePickerProps } from "@amical/mobile/src/adapters/types";
import { formatIsoDate, formatTime } from "@amical/mobile/src/lib/dates";
import type { ReactNode } from "react";

/** The browser's own picker, as a transparent input over the trigger. */
export function BrowserDateTimePicker({
  mode,
  label,
  value,
  onChange,
  renderTrigger,
}: DateTimePickerProps): ReactNode {
  const parts = { date: formatIsoDate(value), time: formatTime(value) };

  function handleChange(inputValue: string): void {
    const changedParts = { ...parts, [mode]: inputValue };
    if (inputValue) onChange(new Date(`${changedParts.date}T${changedParts.time}`));
  }

  return (
    <div style={{ position: "relative" }}>
      {renderTrigger(() => undefined)}
      <input
        type={mode}
        aria-label={label}
        value={parts[mode]}
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={(event) => handleChange(event.currentTarget.value)}
        style={{
          position: "absolute",
          inset: 0,
          width: "100%",
          height: "100%",
          boxSizing: "border-box",
          opacity: 0,
        }}
      />
    </div>
  );
}
