import * as Calendar from "expo-calendar/legacy";
import { Platform } from "react-native";

import type { CalendarAdapter } from "./types";

const FIRST_IOS_VERSION_WITHOUT_PERMISSION = 17;

function isPermissionRequired(): boolean {
  return (
    Platform.OS === "ios" &&
    Number.parseInt(Platform.Version, 10) < FIRST_IOS_VERSION_WITHOUT_PERMISSION
  );
}

export const calendar: CalendarAdapter = {
  async addEvent(event) {
    if (isPermissionRequired() && !(await Calendar.requestCalendarPermissionsAsync()).granted)
      return "denied";
    await Calendar.createEventInCalendarAsync(event);
    return "closed";
  },
};
