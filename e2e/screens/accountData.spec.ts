import { getField, getText, pressButton, waitForSheetToClose } from "../support/actions";
import { createCoach } from "../support/api";
import { defineScene } from "./capture";

defineScene(
  "export and deletion",
  async ({
    api,
    strings: { account, auth, errors, common, profile },
    openPhone,
    captureScreen,
  }) => {
    const page = await openPhone({ coach: await createCoach(api), path: "/settings" });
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
