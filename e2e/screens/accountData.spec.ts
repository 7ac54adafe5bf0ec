import { getField, getText, pressButton, waitForSheetToClose } from "../support/actions";
import { defineScene } from "./capture";

defineScene(
  "export and deletion",
  async ({
    strings: { account, auth, errors, common, profile },
    openPhone,
    signInSeededCoach,
    captureScreen,
  }) => {
    const page = await openPhone({ coach: await signInSeededCoach("karim"), path: "/settings" });
    await pressButton(page, account.export.title);
    await captureScreen(page, "export-data");

    await pressButton(page, common.cancel);
    await waitForSheetToClose(page);
    await pressButton(page, profile.settings.deleteAccount);
    await captureScreen(page, "delete-account");

    await getField(page, auth.password).fill("not the password");
    await pressButton(page, account.deletion.submit);
    await captureScreen(page, "delete-account-confirmation");

    await pressButton(page, account.deletion.confirmation.confirm);
    await getText(page, errors.wrong_password).waitFor();
    await captureScreen(page, "delete-account-wrong-password");
  },
);
