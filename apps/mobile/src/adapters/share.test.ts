import { shareAsync } from "expo-sharing";
import { createRef } from "react";
import { Share, type View } from "react-native";
import { captureRef } from "react-native-view-shot";

import { share } from "./share";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }));

it("keeps a link inside the shared message", async () => {
  jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });

  await share.shareText("Join us: https://example.org");

  expect(Share.share).toHaveBeenCalledWith({ message: "Join us: https://example.org" });
});

it("shares the captured view as a PNG file", async () => {
  const viewRef = createRef<View>();
  jest.mocked(captureRef).mockResolvedValue("file:///cache/result.png");

  await share.shareViewAsImage(viewRef);

  expect(captureRef).toHaveBeenCalledWith(viewRef, { format: "png" });
  expect(shareAsync).toHaveBeenCalledWith("file:///cache/result.png", {
    mimeType: "image/png",
    UTI: "public.png",
  });
});
