import { calendar } from "./calendar";
import { DateTimePicker } from "./DateTimePicker";
import { openDirections } from "./directions";
import { push } from "./push";
import { share } from "./share";
import { tokenStorage } from "./tokenStorage";
import type { Adapters } from "./types";

export const deviceAdapters: Adapters = {
  tokenStorage,
  DateTimePicker,
  push,
  share,
  calendar,
  openDirections,
};
