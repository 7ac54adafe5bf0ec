import { act, screen, waitFor } from "@testing-library/react-native";

import { buildMessageCommand } from "../../../tests/factories/messages";
import { pressButton, renderScreen } from "../../../tests/render";
import { mockNetworkError, mockRoute } from "../../../tests/server";
import { commandQueued } from "../../store/offlineQueue/slice";
import { selectSession } from "../../store/session";
import { SignOutRow } from "./SignOutRow";

async function renderWithQueuedMessage() {
  const { store } = await renderScreen(SignOutRow);
  await act(async () => store.dispatch(commandQueued(buildMessageCommand())));
  return store;
}

it("revokes the session without a confirmation when the queue is empty", async () => {
  const requests = mockRoute("post", "/auth/logout");
  await renderScreen(SignOutRow);

  await pressButton("Sign out");

  await waitFor(() => expect(requests).toHaveLength(1));
});

it("signs out when the server is unreachable", async () => {
  mockNetworkError("post", "/auth/logout");
  const { store } = await renderScreen(SignOutRow);

  await pressButton("Sign out");

  await waitFor(() => expect(selectSession(store.getState())).toBeNull());
});

it("asks first when the queue is not empty", async () => {
  const store = await renderWithQueuedMessage();

  await pressButton("Sign out");

  expect(await screen.findByText(/1 message or goal is still waiting/)).toBeOnTheScreen();
  expect(selectSession(store.getState())).not.toBeNull();
});

it("signs out after the confirmation", async () => {
  mockRoute("post", "/auth/logout");
  const store = await renderWithQueuedMessage();

  await pressButton("Sign out");
  await pressButton("Sign out anyway");

  await waitFor(() => expect(selectSession(store.getState())).toBeNull());
});
