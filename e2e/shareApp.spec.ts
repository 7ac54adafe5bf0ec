import { getText, pressAndAcceptDialog, pressButton } from "./support/actions";
import { createCoach, createTeam } from "./support/api";
import { expect, test } from "./support/fixtures";

test("the shared link opens the landing page", async ({ api, openPhone }) => {
  const page = await openPhone({ coach: await createCoach(api), path: "/settings" });
  await pressButton(page, "Share the app");

  const message = await pressAndAcceptDialog(page, "Share the link");
  await page.goto(message.slice(message.indexOf("http")));

  await expect(page.locator('a[href="amical://"]')).toBeVisible();
});

test("the invitation image names the coach's club", async ({ api, openPhone }) => {
  const coach = await createCoach(api);
  const team = await createTeam(coach);
  const page = await openPhone({ coach, path: "/settings/share" });
  await getText(page, team.club).waitFor();

  const imageText = await pressAndAcceptDialog(page, "Share the image");

  expect(imageText).toContain(team.club);
});
