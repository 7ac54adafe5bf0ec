import { Linking, Platform } from "react-native";

/** Opens the phone's maps app on `address`. Coordinates are accurate only to the commune. */
export async function openDirections(address: string): Promise<void> {
  const urlPrefix = Platform.OS === "ios" ? "maps://?daddr=" : "geo:0,0?q=";
  await Linking.openURL(urlPrefix + encodeURIComponent(address));
}
