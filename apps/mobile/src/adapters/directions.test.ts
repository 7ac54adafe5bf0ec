import { Linking, Platform } from "react-native";

import { openDirections } from "./directions";

it.each([
  ["ios", "maps://?daddr="],
  ["android", "geo:0,0?q="],
] as const)("passes the encoded address to the maps app on %s", async (system, urlPrefix) => {
  jest.replaceProperty(Platform, "OS", system);

  await openDirections("Léo & Fils #2, Évry");

  expect(Linking.openURL).toHaveBeenCalledWith(
    `${urlPrefix}L%C3%A9o%20%26%20Fils%20%232%2C%20%C3%89vry`,
  );
});

it("rejects when no app handles the link", async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error("No activity found"));

  await expect(openDirections("Montreuil")).rejects.toThrow("No activity found");
});
