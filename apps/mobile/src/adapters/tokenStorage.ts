import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";

import type { TokenStorage } from "./types";

const SESSION_KEY = "amical.session";
const INSTALL_MARKER_KEY = "amical.installed";

async function readSession(): Promise<string | null> {
  // The iOS keychain survives a reinstall, and AsyncStorage does not.
  if ((await AsyncStorage.getItem(INSTALL_MARKER_KEY)) === null) {
    await SecureStore.deleteItemAsync(SESSION_KEY);
    await AsyncStorage.setItem(INSTALL_MARKER_KEY, "true");
  }
  return SecureStore.getItemAsync(SESSION_KEY);
}

export const tokenStorage: TokenStorage = {
  // The keystore can fail to decrypt its entry. The app must start anyway, signed out.
  load: () => readSession().catch(() => null),
  save: (value) => SecureStore.setItemAsync(SESSION_KEY, value),
  clear: () => SecureStore.deleteItemAsync(SESSION_KEY),
};
