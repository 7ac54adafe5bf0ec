import { Appearance } from "react-native";

import { calendar } from "./calendar";
import { DateTimePicker } from "./DateTimePicker";
import { openDirections } from "./directions";
import { createYandexMap } from "./map/yandexMap";
import { push } from "./push";
import { share } from "./share";
import { tokenStorage } from "./tokenStorage";
import type { Adapters } from "./types";

export const deviceAdapters: Adapters = {
  tokenStorage,
  DateTimePicker,
  GroundMap: createYandexMap({
    apiKey: process.env.EXPO_PUBLIC_YANDEX_MAPS_API_KEY,
    baseUrl: process.env.EXPO_PUBLIC_YANDEX_MAPS_BASE_URL,
  }),
  push,
  share,
  calendar,
  openDirections,
  setColorScheme: Appearance.setColorScheme,
};
