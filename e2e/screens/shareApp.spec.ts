import { getText } from "../support/actions";
import { defineScene } from "./capture";

defineScene("share the app", async ({ openPhone, signInSeededCoach, captureScreen }) => {
  const page = await openPhone({
    coach: await signInSeededCoach("karim"),
    path: "/settings/share",
  });
  await getText(page, "ES Montreuil").waitFor();
  await captureScreen(page, "share-app");
});
