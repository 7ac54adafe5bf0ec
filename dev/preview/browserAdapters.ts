import type { Adapters } from "@amical/mobile/src/adapters/types";

import { BrowserDateTimePicker } from "./BrowserDateTimePicker";
import { BrowserGroundMap } from "./BrowserGroundMap";
import { browserPush } from "./browserPush";

const SESSION_KEY = "preview.session";

// A dialog shows what the phone would pass to another app.
export const browserAdapters: Adapters = {
  tokenStorage: {
    load: async () => localStorage.getItem(SESSION_KEY),
    save: async (value) => localStorage.setItem(SESSION_KEY, value),
    clear: async () => localStorage.removeItem(SESSION_KEY),
  },
  DateTimePicker: BrowserDateTimePicker,
  GroundMap: BrowserGroundMap,
  push: browserPush,
  share: {
    shareText: async (message) => alert(`Share text\n\n${message}`),
    shareViewAsImage: async ({ current: view }) => {
      if (view instanceof HTMLElement) alert(`Share image\n\n${view.innerText}`);
    },
  },
  calendar: {
    addEvent: async (event) => {
      alert(`Add to calendar\n\n${JSON.stringify(event, null, 2)}`);
      return "closed";
    },
  },
  openDirections: async (address) => alert(`Directions\n\n${address}`),
  setColorScheme: (colorScheme) => {
    document.documentElement.style.colorScheme =
      colorScheme === "unspecified" ? "light dark" : colorScheme;
  },
};
