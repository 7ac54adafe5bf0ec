import type { PushAdapter, PushPermission } from "@amical/mobile/src/adapters/types";

const PERMISSION_KEY = "preview.pushPermission";
const TOKEN_KEY = "preview.pushToken";
const TAP_EVENT_NAME = "preview.pushTap";

function readPermission(): PushPermission {
  const permission = localStorage.getItem(PERMISSION_KEY);
  return permission === "granted" || permission === "denied" ? permission : "undetermined";
}

function promptForPermission(): void {
  localStorage.setItem(PERMISSION_KEY, confirm("Allow notifications?") ? "granted" : "denied");
}

export const browserPush: PushAdapter = {
  getPermission: async () => readPermission(),

  async requestPermission() {
    if (readPermission() === "undetermined") promptForPermission();
    return readPermission();
  },

  async getToken() {
    const token =
      localStorage.getItem(TOKEN_KEY) ?? `preview-${Math.random().toString(36).slice(2)}`;
    localStorage.setItem(TOKEN_KEY, token);
    return token;
  },

  openSystemSettings: async () => promptForPermission(),

  // To tap a push, dispatch a CustomEvent on `window` with the push's data as its `detail`.
  subscribeToTaps(listener) {
    function handleEvent(event: Event): void {
      if (event instanceof CustomEvent) listener(event.detail);
    }
    addEventListener(TAP_EVENT_NAME, handleEvent);
    return () => removeEventListener(TAP_EVENT_NAME, handleEvent);
  },
};
