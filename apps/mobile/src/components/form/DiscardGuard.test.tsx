import { act, screen } from "@testing-library/react-native";
import { router, Stack } from "expo-router";
import { renderRouter } from "expo-router/testing-library";
import { useForm } from "react-hook-form";

import { createTestAdapters } from "../../../tests/adapters";
import { advanceTime, fillField, loadTestStore, pressButton } from "../../../tests/render";
import { AppProviders } from "../../AppProviders";
import { DiscardGuard } from "./DiscardGuard";
import { FormTextField } from "./FormTextField";

function GuardedForm() {
  const { control } = useForm({ defaultValues: { note: "" } });
  return (
    <>
      <FormTextField control={control} name="note" label="Note" />
      <DiscardGuard control={control} />
    </>
  );
}

/** Edits a form, covers it with another screen, and tries to dismiss both. */
async function dismissCoveredForm() {
  const store = await loadTestStore();
  const adapters = createTestAdapters();
  const { getPathname } = renderRouter(
    { _layout: () => <Stack />, index: () => null, "teams/new": GuardedForm, alerts: () => null },
    {
      wrapper: ({ children }) => (
        <AppProviders store={store} adapters={adapters}>
          {children}
        </AppProviders>
      ),
    },
  );
  await act(async () => router.push("/teams/new"));
  await fillField("Note", "Bring bibs");
  await act(async () => router.push("/alerts"));
  await act(async () => router.dismissAll());
  return { getPathname };
}

it("returns to a covered form to ask about its changes", async () => {
  const { getPathname } = await dismissCoveredForm();

  expect(getPathname()).toBe("/teams/new");
  expect(screen.getByRole("button", { name: /^Discard/ })).toBeOnTheScreen();
});

it("completes the blocked navigation once the changes are discarded", async () => {
  const { getPathname } = await dismissCoveredForm();

  await pressButton(/^Discard/);
  await advanceTime(1000);

  expect(getPathname()).toBe("/");
});
