import { screen } from "@testing-library/react-native";

import { OTHER_COACH_ID, OWN_COACH_ID } from "../../../tests/factories/coaches";
import { fillField, pressButton, renderScreen } from "../../../tests/render";
import { mockRoute, mockRouteError } from "../../../tests/server";
import { EMPTY_QUEUE } from "../../store/offlineQueue/slice";
import { loadQueue, saveQueue } from "../../store/offlineQueue/storage";
import { selectIsSocketConnected } from "../../store/realtime/connection";
import { selectSession } from "../../store/session";
import { DeleteAccountScreen } from "./DeleteAccountScreen";

async function confirmDeletion() {
  const view = await renderScreen(DeleteAccountScreen);
  await fillField("Password", "correct horse");
  await pressButton("Delete my account");
  await pressButton("Delete for good");
  return view;
}

describe("with the right password", () => {
  beforeEach(() => {
    mockRoute("delete", "/me");
  });

  it("signs the coach out", async () => {
    const { store } = await confirmDeletion();
    await screen.findByText("Your account is deleted");

    expect(selectSession(store.getState())).toBeNull();
  });

  it("erases the coach's offline queue", async () => {
    await saveQueue(OWN_COACH_ID, {
      ...EMPTY_QUEUE,
      commands: [{ type: "message.send", clientId: "1", recipientId: OTHER_COACH_ID, text: "Hi" }],
    });

    await confirmDeletion();
    await screen.findByText("Your account is deleted");

    expect(await loadQueue(OWN_COACH_ID)).toEqual(EMPTY_QUEUE);
  });
});

describe("with a wrong password", () => {
  beforeEach(() => {
    mockRouteError("delete", "/me", 403, { code: "wrong_password" });
  });

  it("explains the error", async () => {
    await confirmDeletion();

    expect(await screen.findByRole("alert")).toHaveTextContent("Wrong password");
  });

  it("reconnects the socket", async () => {
    const { store } = await confirmDeletion();
    await screen.findByRole("alert");

    expect(selectIsSocketConnected(store.getState())).toBe(true);
  });
});

it("requires the password before the confirmation", async () => {
  await renderScreen(DeleteAccountScreen);

  await pressButton("Delete my account");

  expect(await screen.findByRole("alert")).toHaveTextContent("Required");
});
