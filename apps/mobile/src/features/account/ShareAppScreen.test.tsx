import { screen } from "@testing-library/react-native";

import { pressButton, renderScreen } from "../../../tests/render";
import { ShareAppScreen } from "./ShareAppScreen";

it("draws the invitation for a coach without a team", async () => {
  await renderScreen(ShareAppScreen);

  expect(await screen.findByText("Our team")).toBeOnTheScreen();
});

it("explains a failure to share the image", async () => {
  const { adapters } = await renderScreen(ShareAppScreen);
  jest.mocked(adapters.share.shareViewAsImage).mockRejectedValue(new Error("Capture failed"));

  await pressButton("Share the image");

  expect(await screen.findByRole("alert")).toHaveTextContent(/Something went wrong/);
});
