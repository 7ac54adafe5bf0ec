import type { ConversationSummary, PageConversationSummary } from "@amical/api-client";
import { act, screen } from "@testing-library/react-native";

import {
  buildConversation,
  buildMessageCommand,
  buildReceivedMessage,
} from "../../../tests/factories/messages";
import { pressButton, renderScreen, setNetworkConnected } from "../../../tests/render";
import { buildPage, mockRoute } from "../../../tests/server";
import { receiveFrame, rejectLastCommand } from "../../../tests/socket";
import { commandQueued } from "../../store/offlineQueue/slice";
import { ConversationsScreen } from "./ConversationsScreen";

function mockConversations(...conversations: ConversationSummary[]) {
  mockRoute<PageConversationSummary>("get", "/conversations", buildPage(conversations));
}

async function renderOneConversation() {
  mockConversations(buildConversation());
  const { store } = await renderScreen(ConversationsScreen);
  await screen.findByText("Sophie Martin");
  return store;
}

it("leads to Coach mode from the empty state", async () => {
  mockConversations();
  const { getPathname } = await renderScreen(ConversationsScreen);

  await pressButton("Find a coach");

  expect(getPathname()).toBe("/coach-mode");
});

it("updates the unread count when a message arrives", async () => {
  await renderOneConversation();
  mockConversations(buildConversation({ unreadCount: 2 }));

  await receiveFrame({ type: "message.new", message: buildReceivedMessage() });

  expect(await screen.findByLabelText("2 unread")).toBeOnTheScreen();
});

it("shows a queued message as the last one", async () => {
  const store = await renderOneConversation();

  await act(async () => store.dispatch(commandQueued(buildMessageCommand({ text: "Hello" }))));

  expect(screen.getByRole("button", { name: "Sophie Martin" })).toHaveTextContent(
    /Sending….*You: Hello/,
  );
});

it("lists a rejected message that has no conversation", async () => {
  const store = await renderOneConversation();
  const command = buildMessageCommand({ recipientId: "blocked-coach", text: "Hello" });
  await act(async () => store.dispatch(commandQueued(command)));

  await rejectLastCommand(404, "not_found");

  expect(await screen.findByRole("button", { name: "Not sent" })).toHaveTextContent(/You: Hello/);
});

it("tags the cached list as offline", async () => {
  await renderOneConversation();

  await setNetworkConnected(false);

  expect(screen.getByText("Offline")).toBeOnTheScreen();
});
