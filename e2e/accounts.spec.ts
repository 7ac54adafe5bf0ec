import {
  getButton,
  getField,
  getText,
  pressButton,
  selectOption,
  waitForSheetToClose,
} from "./support/actions";
import { createCoach, PASSWORD, setServerClockOffset, waitForMail } from "./support/api";
import { expect, test } from "./support/fixtures";
import { submitSignIn } from "./support/forms";

test("acceptance 1: sign-in is refused until the mail link is opened", async ({
  api,
  openPhone,
}) => {
  const email = "new-coach@example.org";
  const page = await openPhone();
  await pressButton(page, "Sign up");
  await getField(page, "First name").fill("Zoé");
  await getField(page, "Last name").fill("Lemaître");
  await getField(page, "E-mail").fill(email);
  await getField(page, "Password").fill(PASSWORD);
  await pressButton(page, /Region/);
  await selectOption(page, "Île-de-France");
  await waitForSheetToClose(page);
  await pressButton(page, "Sign up");
  await expect(getText(page, "Check your mailbox")).toBeVisible();

  await pressButton(page, "Sign in");
  await submitSignIn(page, email);
  await expect(getText(page, "Verify your e-mail")).toBeVisible();

  const mailPage = await page.context().newPage();
  await mailPage.goto((await waitForMail(api, email, "Verify your e-mail")).link);
  await expect(getText(mailPage, "Your account is active")).toBeVisible();

  await pressButton(page, "Sign in");
  await expect(page.getByRole("tab", { name: "Match mode" })).toBeVisible();
});

test("a coach resets a forgotten password", async ({ api, openPhone }) => {
  const { email } = await createCoach(api);
  const page = await openPhone({ path: "/sign-in" });
  await getField(page, "E-mail").fill(email);
  await pressButton(page, "Forgot password");
  // The verification mail counts against the limit of one mail a minute.
  await setServerClockOffset(api, 1);
  await pressButton(page, "Send the link");

  const mailPage = await page.context().newPage();
  await mailPage.goto((await waitForMail(api, email, "Reset your password")).link);
  await getField(mailPage, "New password").fill("a brand new password");
  await pressButton(mailPage, "Save");
  await expect(getText(mailPage, "Password changed")).toBeVisible();

  await pressButton(page, "Sign in");
  await submitSignIn(page, email, "a brand new password");
  await expect(page.getByRole("tab", { name: "Match mode" })).toBeVisible();
});

test("sign-out survives a restart", async ({ api, openPhone }) => {
  const page = await openPhone({ coach: await createCoach(api), path: "/settings" });
  await pressButton(page, "Sign out");
  await getButton(page, "Sign up").waitFor();

  await page.goto("/");

  await expect(getButton(page, "Sign up")).toBeVisible();
});

test("a revoked session returns to Welcome", async ({ api, openPhone }) => {
  const coach = await createCoach(api);
  await coach.request("POST", "/auth/logout");

  const page = await openPhone({ coach });

  await expect(getButton(page, "Sign up")).toBeVisible();
});
