import { getField, getText, pressButton, selectOption } from "./support/actions";
import { createCoach } from "./support/api";
import { expect, test } from "./support/fixtures";

test("edited details show on the profile", async ({ api, openPhone }) => {
  const page = await openPhone({ coach: await createCoach(api), path: "/profile" });
  await pressButton(page, "Settings");
  await pressButton(page, /Edit details/);

  await getField(page, "Last name").fill("Lemaître");
  await pressButton(page, "Save");
  await getText(page, "Details saved").waitFor();
  await pressButton(page, "Back");

  await expect(getText(page, "Alex Lemaître")).toBeVisible();
});

test("leaving an edited form asks first", async ({ api, openPhone }) => {
  const page = await openPhone({ coach: await createCoach(api), path: "/settings" });
  await pressButton(page, /Edit details/);
  await getField(page, "Last name").fill("Lemaître");

  await pressButton(page, "Back");
  await pressButton(page, "Discard");

  await expect(page.getByRole("heading", { name: "Settings" })).toBeVisible();
});

test("the chosen language reaches the app and the server", async ({ api, openPhone }) => {
  const coach = await createCoach(api);
  const page = await openPhone({ coach, path: "/settings" });

  await pressButton(page, /Language/);
  await selectOption(page, "Français");

  await expect(page.getByRole("heading", { name: "Réglages" })).toBeVisible();
  await expect.poll(() => coach.request("GET", "/me")).toMatchObject({ language: "fr" });
});
