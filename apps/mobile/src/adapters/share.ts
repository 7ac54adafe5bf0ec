import * as Sharing from "expo-sharing";
import { Share } from "react-native";
import { captureRef } from "react-native-view-shot";

import type { ShareAdapter } from "./types";

export const share: ShareAdapter = {
  async shareText(message) {
    // A link goes inside `message`, because Android drops the `url` field.
    await Share.share({ message });
  },
  async shareViewAsImage(viewRef) {
    const fileUri = await captureRef(viewRef, { format: "png" });
    await Sharing.shareAsync(fileUri, { mimeType: "image/png", UTI: "public.png" });
  },
};
