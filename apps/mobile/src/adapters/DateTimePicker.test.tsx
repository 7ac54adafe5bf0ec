import { Button } from "@amical/ui";
import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { Platform } from "react-native";

import { advanceTime, pressButton, renderScreen } from "../../tests/render";
import { DateTimePicker } from "./DateTimePicker";
import type { DateTimePickerProps } from "./types";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const VALUE = new Date(2027, 0, 16, 10, 30);

function renderPicker(props: Partial<DateTimePickerProps> = {}) {
  return renderScreen(() => (
    <DateTimePicker
      mode="date"
      label="Date"
      value={VALUE}
      onChange={jest.fn()}
      renderTrigger={(openPicker) => <Button label="Open" onPress={openPicker} />}
      {...props}
    />
  ));
}

/** Android opens a dialog imperatively, and iOS renders a component. */
function getNativeOptions() {
  return Platform.OS === "android"
    ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0]
    : jest.mocked(NativeDateTimePicker).mock.lastCall?.[0];
}

async function pressTrigger() {
  await pressButton("Open");
  await advanceTime(1000);
}

it("shows no native picker before the trigger is pressed", async () => {
  await renderPicker();

  expect(getNativeOptions()).toBeUndefined();
});

it("opens the native picker on the value, with its minimum date", async () => {
  const minimumDate = new Date(2027, 0, 9);
  await renderPicker({ minimumDate });

  await pressTrigger();

  expect(getNativeOptions()).toMatchObject({ mode: "date", value: VALUE, minimumDate });
});

it("uses a 24-hour clock", async () => {
  const expectedOptions = Platform.OS === "android" ? { is24Hour: true } : { locale: "en-GB" };
  await renderPicker({ mode: "time" });

  await pressTrigger();

  expect(getNativeOptions()).toMatchObject(expectedOptions);
});

it("reports the picked value", async () => {
  const onChange = jest.fn();
  const pickedValue = new Date(2027, 0, 23, 10, 30);
  await renderPicker({ onChange });
  await pressTrigger();

  const nativeEvent = { timestamp: pickedValue.getTime(), utcOffset: 60 };
  getNativeOptions()?.onValueChange?.({ nativeEvent }, pickedValue);

  expect(onChange).toHaveBeenCalledWith(pickedValue);
});
