import type { Page } from "@playwright/test";

import { getField, pressButton, selectOption, waitForSheetToClose } from "./actions";
import { PASSWORD } from "./api";

export async function submitSignIn(page: Page, email: string, password = PASSWORD) {
  await getField(page, "E-mail").fill(email);
  await getField(page, "Password").fill(password);
  await pressButton(page, "Sign in");
}

/** Saves the team "U13 A" of `club`, with its ground typed as a full address. */
export async function submitNewTeam(page: Page, club: string) {
  await getField(page, "Club").fill(club);
  await getField(page, "Team name").fill("U13 A");
  await pressButton(page, /^Category/);
  await selectOption(page, "U13");
  await waitForSheetToClose(page);
  await selectOption(page, "Advanced");
  await getField(page, "Home ground").fill(
    "Stade Jean Bouin, 5 av. de Verdun, 92130 Issy les Moulineaux",
  );
  await pressButton(page, /^Issy-les-Moulineaux/);
  await pressButton(page, "Save");
}
