import type {
  ChatMessage,
  ConversationHeader,
  ListMatchesApiResponse,
  PageChatMessage,
} from "@amical/api-client";
import { screen, waitFor } from "@testing-library/react-native";

import { setAppState } from "../../../tests/appState";
import { OTHER_COACH_ID } from "../../../tests/factories/coaches";
import { buildMatch, MATCH_ID } from "../../../tests/factories/matches";
import {
  buildConversation,
  buildOwnMessage,
  buildReceivedMessage,
} from "../../../tests/factories/messages";
import {
  advanceTime,
  fillField,
  pressButton,
  renderScreen,
  setNetworkConnected,
} from "../../../tests/render";
import { buildPage, mockNetworkError, mockRoute, mockRouteError } from "../../../tests/server";
import {
  acceptLastCommand,
  closeSocket,
  FakeWebSocket,
  getLastClientId,
  receiveFrame,
  rejectLastCommand,
} from "../../../tests/socket";
import { SECOND_MS } from "../../lib/dates";
import { ThreadScreen } from "./ThreadScreen";

const THREAD_PATH = `/conversations/${OTHER_COACH_ID}`;

function mockHistory(messages: ChatMessage[], nextCursor: string | null = null) {
  return mockRoute<PageChatMessage>(
    "get",
    `${THREAD_PATH}/messages`,
    buildPage(messages, nextCursor),
  );
}

/** Returns the requests that mark the thread as read. */
function mockUnreadThread() {
  mockRoute<ConversationHeader>("get", THREAD_PATH, buildConversation({ unreadCount: 1 }));
  return mockRoute("post", `${THREAD_PATH}/read`);
}

async function renderThread() {
  const view = await renderScreen(ThreadScreen, { params: { coachId: OTHER_COACH_ID } });
  await waitFor(() => expect(screen.queryByRole("progressbar")).not.toBeOnTheScreen());
  return view;
}

async function sendMessage(text: string) {
  await fillField("Your message", text);
  await pressButton("Send");
}

beforeEach(() => {
  mockRoute<ConversationHeader>("get", THREAD_PATH, buildConversation());
  mockRoute<ListMatchesApiResponse>("get", "/matches", buildPage([]));
  mockHistory([]);
});

it("opens the coach's profile from the header", async () => {
  const { getPathname } = await renderThread();

  await pressButton(/Sophie Martin/);

  expect(getPathname()).toBe(`/coaches/${OTHER_COACH_ID}`);
});

it("opens the next match that is not cancelled", async () => {
  const matches = [buildMatch({ id: "cancelled-match", state: "cancelled" }), buildMatch()];
  mockRoute<ListMatchesApiResponse>("get", "/matches", buildPage(matches));
  const { getPathname } = await renderThread();

  await pressButton(/Next match/);

  expect(getPathname()).toBe(`/matches/${MATCH_ID}`);
});

describe("history", () => {
  it("orders the messages of the socket by date", async () => {
    await renderThread();

    for (const hour of [11, 10]) {
      const message = buildReceivedMessage({
        text: `At ${hour}`,
        createdAt: `2027-01-02T${hour}:00:00Z`,
      });
      await receiveFrame({ type: "message.new", message });
    }

    const [newestMessage] = await screen.findAllByText(/^At /);
    expect(newestMessage).toHaveTextContent("At 11");
  });

  it.each([
    ["a reconnection", () => closeSocket()],
    ["a return to the foreground", () => setAppState("active")],
  ])("fetches a missed message after %s", async (_event, triggerEvent) => {
    await renderThread();
    mockHistory([buildReceivedMessage({ text: "Missed" })]);

    await triggerEvent();

    expect(await screen.findByText("Missed")).toBeOnTheScreen();
  });

  it("loads older messages with the cursor", async () => {
    mockHistory([buildReceivedMessage()], "second-page");
    await renderThread();
    const requests = mockHistory([buildReceivedMessage({ text: "Older" })]);

    await pressButton("Show more");

    expect(await screen.findByText("Older")).toBeOnTheScreen();
    expect(requests[0]?.url.searchParams.get("cursor")).toBe("second-page");
  });

  it("mounts a bounded number of rows for 5,000 messages", async () => {
    mockHistory(Array.from({ length: 5000 }, () => buildReceivedMessage({ text: "Hello" })));

    await renderThread();
    await advanceTime(5 * SECOND_MS);

    expect(screen.getAllByText("Hello").length).toBeLessThan(100);
  });
});

describe("sending", () => {
  it("shows Sending… until the server accepts the message", async () => {
    await renderThread();

    await sendMessage("Hello");
    expect(screen.getByText("Sending…")).toBeOnTheScreen();

    await acceptLastCommand({ message: buildOwnMessage({ clientId: getLastClientId() }) });
    expect(await screen.findByLabelText("Sent")).toBeOnTheScreen();
    expect(screen.queryByText("Sending…")).not.toBeOnTheScreen();
  });

  it("shows one message after a lost acknowledgement", async () => {
    await renderThread();
    await sendMessage("Hello");
    const message = buildOwnMessage({ clientId: getLastClientId(), text: "Hello" });
    mockHistory([message]);

    await closeSocket();
    await screen.findByLabelText("Sent");
    await acceptLastCommand({ message });

    expect(screen.getAllByText("Hello")).toHaveLength(1);
  });

  it("queues a message offline in a thread that was never opened", async () => {
    FakeWebSocket.isReachable = false;
    mockNetworkError("get", "/*");
    await renderThread();
    await setNetworkConnected(false);

    await sendMessage("Hello");

    expect(screen.getByText("Sending…")).toBeOnTheScreen();
  });
});

describe("a rejected message", () => {
  beforeEach(async () => {
    await renderThread();
    await sendMessage("Hello");
  });

  it("returns to the composer on Edit, and keeps the draft", async () => {
    await rejectLastCommand(422, "invalid_request");
    await fillField("Your message", "Draft");

    await pressButton("Edit");

    expect(screen.getByLabelText("Your message")).toHaveProp("value", "Hello\nDraft");
  });

  it("is removed on Delete", async () => {
    await rejectLastCommand(422, "invalid_request");

    await pressButton("Delete");

    expect(screen.queryByText("Hello")).not.toBeOnTheScreen();
  });

  it("stays selectable when the coach is no longer available", async () => {
    mockRouteError("get", THREAD_PATH, 404, { code: "not_found" });

    await rejectLastCommand(404, "not_found");

    await screen.findByRole("heading", { name: "This coach is no longer available" });
    expect(screen.getByText("Hello")).toHaveProp("selectable", true);
  });
});

describe("read state", () => {
  it("marks an unread thread as read when it opens", async () => {
    const requests = mockUnreadThread();
    mockHistory([buildReceivedMessage()]);

    await renderThread();

    await waitFor(() => expect(requests).toHaveLength(1));
  });

  it("marks a message that arrives in the background as read only in the foreground", async () => {
    await renderThread();
    const requests = mockUnreadThread();

    await setAppState("background");
    await receiveFrame({ type: "message.new", message: buildReceivedMessage() });
    await advanceTime(SECOND_MS);
    expect(requests).toHaveLength(0);

    await setAppState("active");
    await waitFor(() => expect(requests).toHaveLength(1));
  });
});
