import type { Page } from "@playwright/test";

import {
  getButton,
  getField,
  getText,
  openTab,
  pressAndAcceptDialog,
  pressButton,
  waitForSheetToClose,
} from "./support/actions";
import { postAnnouncement } from "./support/announcements";
import { createCoach, createTeam, createUniqueName, getParisSlot, VINCENNES } from "./support/api";
import { expect, test } from "./support/fixtures";
import { submitNewTeam, submitSignIn } from "./support/forms";
import { createOpponents } from "./support/matches";

/** 35 km from Montreuil. */
const MEAUX = { place: "Stade Corazza, Meaux", lat: 48.9601, lng: 2.8788 };

function getCard(page: Page, club: string) {
  return getButton(page, new RegExp(club));
}

test("acceptance 2: + leads a coach with no team to Add team", async ({ api, openPhone }) => {
  const page = await openPhone({ coach: await createCoach(api) });
  await getButton(page, /Football/)
    .first()
    .waitFor();

  await pressButton(page, "Create announcement");

  await expect(page.getByRole("heading", { name: "Add team" })).toBeVisible();
});

test("acceptance 3: a new team's announcement appears for another coach", async ({
  api,
  openPhone,
}) => {
  const club = createUniqueName("Issy");
  const page = await openPhone({
    coach: await createCoach(api),
    path: "/teams/new?next=announcement",
  });
  await submitNewTeam(page, club);

  await getField(page, "Date").fill(getParisSlot({ days: 1 }).date);
  await getField(page, "Time").fill("18:00");
  await pressButton(page, "Post announcement");
  await page.getByRole("heading", { name: "My announcement" }).waitFor();

  const otherPage = await openPhone({ coach: await createCoach(api) });
  await expect(getCard(otherPage, club)).toContainText(/18:00.*Stade Jean Bouin/);
});

test("acceptance 4: an accepted interest is an upcoming match for both coaches", async ({
  api,
  openPhone,
}) => {
  const { homeCoach, homeTeam, awayCoach, awayTeam } = await createOpponents(api);
  await postAnnouncement(homeCoach, homeTeam);
  const posterPage = await openPhone({ coach: homeCoach });
  await getCard(posterPage, homeTeam.club).click();
  const opponentPage = await openPhone({ coach: awayCoach });

  await getCard(opponentPage, homeTeam.club).click();
  await pressButton(opponentPage, "I'm interested");
  await pressButton(posterPage, `Accept, ${awayTeam.club}`);

  await expect(posterPage).toHaveURL(/\/matches\//);
  await pressButton(posterPage, "Back");
  for (const page of [posterPage, opponentPage]) {
    await expect(getText(page, /^Matched$/)).toBeVisible();
    await pressButton(page, "Back");
    await openTab(page, "Profile");
    await expect(getCard(page, awayTeam.club)).toContainText(homeTeam.club);
  }
});

test("a coach with one team posts in two taps, with no typing", async ({ api, openPhone }) => {
  const coach = await createCoach(api);
  await createTeam(coach, { prefDays: ["wednesday"] });
  const page = await openPhone({ coach });

  await pressButton(page, "Create announcement");
  await pressButton(page, "Post announcement");

  await expect(page.getByRole("heading", { name: "My announcement" })).toBeVisible();
  await expect(getText(page, /^Wednesday/)).toBeVisible();
});

test("For my team narrows the feed, also after a restart", async ({ api, openPhone }) => {
  const [coach, poster] = await Promise.all([createCoach(api), createCoach(api)]);
  const teamFields = { sport: "street", category: "U8", name: "U8" } as const;
  await createTeam(coach, teamFields);
  const distantTeam = await createTeam(poster, teamFields, MEAUX);
  const olderTeam = await createTeam(poster);
  await postAnnouncement(poster, distantTeam);
  await postAnnouncement(poster, olderTeam);
  const page = await openPhone({ coach });

  await page.getByRole("checkbox", { name: "For my team" }).click();
  await page.getByRole("checkbox", { name: "Next 7 days" }).click();
  await expect(getText(page, "No announcements yet — post one")).toBeVisible();
  await pressButton(page, "Search up to 50 km");
  await page.waitForFunction(() =>
    JSON.stringify(localStorage).includes('radiusKm\\":50,\\"datePreset'),
  );
  await page.reload();

  await expect(getCard(page, distantTeam.club)).toContainText(/3\d\u00a0km.*Same level/);
  await expect(getCard(page, olderTeam.club)).toBeHidden();
});

test("the form leads to an announcement that already fits the day", async ({ api, openPhone }) => {
  const { homeCoach, awayCoach, awayTeam } = await createOpponents(api);
  const { date } = await postAnnouncement(awayCoach, awayTeam, getParisSlot({ days: 150 }));
  const page = await openPhone({ coach: homeCoach, path: "/announcements/new" });

  await getField(page, "Date").fill(date);
  await pressButton(page, /^1 U13 team near you/);
  await getCard(page, awayTeam.club).click();
  await waitForSheetToClose(page);

  await expect(getButton(page, "I'm interested")).toBeVisible();
});

test("a suggested team is challenged for the announced slot", async ({ api, openPhone }) => {
  const [poster, opponent] = await Promise.all([createCoach(api), createCoach(api)]);
  const posterTeam = await createTeam(poster, { sport: "futsal", category: "U7" });
  const opponentTeam = await createTeam(opponent, { sport: "futsal", category: "U7" }, VINCENNES);
  const { id, kickoff, place } = await postAnnouncement(poster, posterTeam);
  const page = await openPhone({ coach: poster, path: `/announcements/${id}` });
  await expect(getText(page, "Free that day")).toBeVisible();

  await pressButton(page, `Challenge, ${opponentTeam.club}`);
  await pressButton(page, /^Send/);

  await expect(getText(page, "Invitation sent")).toBeVisible();
  expect(await opponent.request("GET", "/challenges")).toMatchObject({
    items: [{ kickoff, place }],
  });
});

test("a shared link opens the announcement after sign-in", async ({ api, openPhone }) => {
  const { homeCoach, homeTeam, awayCoach } = await createOpponents(api);
  const { id } = await postAnnouncement(homeCoach, homeTeam);
  const posterPage = await openPhone({ coach: homeCoach, path: `/announcements/${id}` });
  const sharedText = await pressAndAcceptDialog(posterPage, "Share the announcement");
  expect(sharedText).toContain(`${homeTeam.club} is looking for a friendly`);

  await posterPage.goto(sharedText.slice(sharedText.indexOf("http")));
  const appUrl = await posterPage.locator('a[href^="amical:"]').getAttribute("href");
  const page = await openPhone({ path: appUrl?.replace("amical:/", "") });
  await pressButton(page, "Sign in");
  await submitSignIn(page, awayCoach.email);

  await expect(getButton(page, "I'm interested")).toBeVisible();
  await pressButton(page, "Back");
  await expect(page.getByRole("heading", { name: "Announcements" })).toBeVisible();
});

test("an open Match mode shows a new announcement without a pull", async ({ api, openPhone }) => {
  const { homeCoach, homeTeam, awayCoach } = await createOpponents(api);
  const page = await openPhone({ coach: awayCoach });
  await page.waitForLoadState("networkidle");

  await postAnnouncement(homeCoach, homeTeam);

  await expect(getCard(page, homeTeam.club)).toBeVisible();
});
