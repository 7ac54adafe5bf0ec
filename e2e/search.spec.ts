import type { Page } from "@playwright/test";

import {
  getButton,
  getField,
  getText,
  pressButton,
  selectOption,
  waitForSheetToClose,
} from "./support/actions";
import { createCoach, createTeam, createUniqueName, VINCENNES } from "./support/api";
import { expect, test } from "./support/fixtures";

const RENNES = { place: "Stade de la Bellangerais, Rennes", lat: 48.1111, lng: -1.6743 };
const LE_TAMPON = { place: "Stade Klébert-Picard, Le Tampon", lat: -21.2781, lng: 55.5177 };

function isDotInsideTerritory(page: Page) {
  return page.getByTestId("ground-dot").evaluate((dot) => {
    const { x, y, width, height } = dot.getBoundingClientRect();
    return document
      .elementsFromPoint(x + width / 2, y + height / 2)
      .some((element) => element.matches("[data-testid=territory-outline]"));
  });
}

test("acceptance 5: filters show only the teams with those values", async ({ api, openPhone }) => {
  const opponent = await createCoach(api);
  const club = createUniqueName("Kerbrat");
  const matchingFields = { club, sport: "futsal", category: "U13" } as const;
  await createTeam(opponent, { ...matchingFields, name: "Matching" });
  await createTeam(opponent, { ...matchingFields, sport: "football" });
  await createTeam(opponent, { ...matchingFields, category: "U15" });
  await createTeam(opponent, { ...matchingFields, region: "bretagne" }, RENNES);
  const page = await openPhone({ coach: await createCoach(api), path: "/coach-mode" });
  const results = page.getByRole("link");

  await pressButton(page, "Filters");
  await selectOption(page, "Teams");
  await selectOption(page, "Futsal");
  await selectOption(page, "U13");
  await pressButton(page, /^Region/);
  await selectOption(page, "Île-de-France");
  await getButton(page, "Region, Île-de-France").waitFor();
  await pressButton(page, "Show teams");
  await waitForSheetToClose(page);

  await expect(results.filter({ hasText: club })).toHaveText([/Matching/]);
  await expect(results.filter({ hasNotText: /Futsal\s*U13/ })).toHaveCount(0);
});

test("acceptance 6: a coach profile shows a red dot at the ground", async ({ api, openPhone }) => {
  await createTeam(await createCoach(api), { club: "Étoile Quimperloise" }, VINCENNES);
  const page = await openPhone({ coach: await createCoach(api), path: "/coach-mode" });

  await getField(page, "Name or club").pressSequentially("etoile quimperloise");
  await page.getByRole("heading", { name: "Results" }).waitFor();
  await page.getByRole("link", { name: "Étoile Quimperloise" }).first().click();

  await expect(page.getByRole("img", { name: /^Map/ })).toHaveText("48.8486, 2.4377");
  await expect(page.getByTestId("ground-dot")).toHaveCSS("fill", "rgb(214, 38, 44)");
  expect(await isDotInsideTerritory(page)).toBe(true);
});

test("the map shows an overseas ground in its own region", async ({ api, openPhone }) => {
  const coach = await createCoach(api, { region: "la_reunion" });
  await createTeam(coach, { region: "la_reunion" }, LE_TAMPON);

  const page = await openPhone({ coach, path: `/coaches/${coach.id}` });

  expect(await isDotInsideTerritory(page)).toBe(true);
});

test("a saved alert notifies the coach of a new matching team", async ({ api, openPhone }) => {
  const opponent = await createCoach(api, { firstName: "Maëlle", region: "bretagne" });
  const page = await openPhone({ coach: await createCoach(api), path: "/coach-mode" });
  await pressButton(page, "Filters");
  await selectOption(page, "Street football");
  await selectOption(page, "U9");
  await pressButton(page, "Save as alert");
  await getText(page, "Alert saved").waitFor();

  const fields = { sport: "street", category: "U9", region: "bretagne" } as const;
  const team = await createTeam(opponent, fields, RENNES);
  await pressButton(page, /^Notifications/);
  await pressButton(page, new RegExp(team.club));

  await expect(page.getByRole("heading", { name: "Maëlle Durand" })).toBeVisible();
});
