import type { Page } from "@playwright/test";

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

/** Finds `text` on the current screen. The screens below it in the stack stay in the DOM. */
export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

export function getField(page: Page, label: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

/** Presses the last button named `name`, which is the one in the sheet when a sheet is open. */
export async function pressButton(page: Page, name: string | RegExp) {
  await getButton(page, name).last().click();
}

export async function selectOption(page: Page, name: string | RegExp) {
  await page.getByRole("radio", { name, exact: true }).last().click();
}

export async function waitForSheetToClose(page: Page) {
  await page.getByRole("dialog").waitFor({ state: "detached" });
}

export async function openTab(page: Page, name: string) {
  await page.getByRole("tab", { name }).click();
}

/** Presses a button that opens the dialog of a browser adapter, accepts it and returns its text. */
export async function pressAndAcceptDialog(page: Page, name: string) {
  const dialogText = page.waitForEvent("dialog").then(async (dialog) => {
    await dialog.accept();
    return dialog.message();
  });
  await pressButton(page, name);
  return dialogText;
}
