import { screen, waitFor } from "@testing-library/react-native";

import { advanceTime, pressButton, renderScreen } from "../../../tests/render";
import { mockRoute } from "../../../tests/server";
import { CheckMailboxScreen } from "./CheckMailboxScreen";

const EMAIL = "karim@example.org";

it("disables Resend e-mail for 60 seconds", async () => {
  await renderScreen(CheckMailboxScreen, {
    isSignedIn: false,
    params: { email: EMAIL, purpose: "verification" },
  });

  await advanceTime(59_000);

  expect(screen.getByRole("button", { name: "Resend e-mail in 1 s" })).toBeDisabled();
});

it.each([
  ["verification", "/auth/resend"],
  ["reset", "/auth/forgot"],
])("resends the %s mail through %s after 60 seconds", async (purpose, path) => {
  const requests = mockRoute("post", path);
  await renderScreen(CheckMailboxScreen, { isSignedIn: false, params: { email: EMAIL, purpose } });
  await advanceTime(60_000);

  await pressButton("Resend e-mail");

  await waitFor(() => expect(requests[0]?.body).toEqual({ email: EMAIL }));
});
