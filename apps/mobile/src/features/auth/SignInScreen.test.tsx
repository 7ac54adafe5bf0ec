import type { SignInResult } from "@amical/api-client";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { buildOwnCoach } from "../../../tests/factories/coaches";
import { fillField, pressButton, renderScreen } from "../../../tests/render";
import { mockRoute, mockRouteError } from "../../../tests/server";
import { selectSession } from "../../store/session";
import { SignInScreen } from "./SignInScreen";

async function submitForm({ isRemembered = true } = {}) {
  const view = await renderScreen(SignInScreen, { isSignedIn: false });
  await fillField("E-mail", "karim@example.org");
  await fillField("Password", "correct horse");
  fireEvent(screen.getByLabelText("Remember me"), "valueChange", isRemembered);
  await pressButton("Sign in");
  return view;
}

beforeEach(() => {
  mockRoute<SignInResult>("post", "/auth/login", { token: "new-token", coach: buildOwnCoach() });
});

it("stores the token with Remember me on", async () => {
  const { adapters } = await submitForm();

  await waitFor(async () => expect(await adapters.tokenStorage.load()).toContain("new-token"));
});

it("keeps the token in memory with Remember me off", async () => {
  const { store, adapters } = await submitForm({ isRemembered: false });

  await waitFor(() => expect(selectSession(store.getState())?.token).toBe("new-token"));
  expect(await adapters.tokenStorage.load()).toBeNull();
});

it("explains wrong credentials", async () => {
  mockRouteError("post", "/auth/login", 401, { code: "invalid_credentials" });

  await submitForm();

  expect(await screen.findByRole("alert")).toHaveTextContent("Wrong e-mail or password");
});

it("resends the verification mail to an unverified account", async () => {
  mockRouteError("post", "/auth/login", 403, { code: "unverified" });
  const requests = mockRoute("post", "/auth/resend");
  await submitForm();

  await pressButton("Resend e-mail");

  await waitFor(() => expect(requests[0]?.body).toEqual({ email: "karim@example.org" }));
});
