import { screen, waitFor } from "@testing-library/react-native";

import {
  fillField,
  pressButton,
  renderScreen,
  selectOption,
  setNetworkConnected,
} from "../../../tests/render";
import { mockNetworkError, mockRoute, mockRouteError } from "../../../tests/server";
import { SignUpScreen } from "./SignUpScreen";

async function submitForm(fields: Record<string, string> = {}) {
  const view = await renderScreen(SignUpScreen, { isSignedIn: false });
  const validFields = {
    "First name": "Karim",
    "Last name": "Benali",
    "E-mail": "karim@example.org",
    Password: "correct horse",
  };
  for (const [label, text] of Object.entries({ ...validFields, ...fields }))
    await fillField(label, text);
  await pressButton(/Region/);
  await selectOption("Île-de-France");
  await pressButton("Sign up");
  return view;
}

it("opens Check your mailbox after registering", async () => {
  mockRoute("post", "/auth/register");

  const { getPathname } = await submitForm();

  await waitFor(() => expect(getPathname()).toBe("/check-mailbox"));
});

it("trims a pasted e-mail address", async () => {
  const requests = mockRoute("post", "/auth/register");

  await submitForm({ "E-mail": " karim@example.org " });

  await waitFor(() => expect(requests[0]?.body).toMatchObject({ email: "karim@example.org" }));
});

it("counts an emoji as one password character", async () => {
  await submitForm({ Password: "🥅".repeat(7) });

  expect(await screen.findByRole("alert")).toHaveTextContent("At least 8 characters");
});

it("shows a server field error with its limit", async () => {
  mockRouteError("post", "/auth/register", 422, {
    code: "invalid_request",
    fieldErrors: [{ field: "email", code: "too_long", message: "", limit: 254 }],
  });

  await submitForm();

  expect(await screen.findByRole("alert")).toHaveTextContent("At most 254 characters");
});

it("keeps the form values after a network error", async () => {
  mockNetworkError("post", "/auth/register");

  await submitForm();

  await screen.findByRole("button", { name: "Retry" });
  expect(screen.getByLabelText("Last name")).toHaveDisplayValue("Benali");
});

it("says how long to wait after a 429", async () => {
  mockRoute(
    "post",
    "/auth/register",
    { code: "rate_limited" },
    { status: 429, headers: { "Retry-After": "40" } },
  );

  await submitForm();

  expect(await screen.findByRole("alert")).toHaveTextContent(/Retry in 40 seconds/);
});

it("disables the submit button with a reason while offline", async () => {
  await renderScreen(SignUpScreen, { isSignedIn: false });

  await setNetworkConnected(false);

  expect(screen.getByRole("button", { name: "Sign up" })).toBeDisabled();
  expect(screen.getByText("Offline: this needs a connection")).toBeOnTheScreen();
});
