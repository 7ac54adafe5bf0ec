import type {
  InboxNotification,
  PageInboxNotification,
  UnreadNotificationCount,
} from "@amical/api-client";
import { screen } from "@testing-library/react-native";

import { buildNotification } from "../../../tests/factories/notifications";
import { pressButton, renderScreen } from "../../../tests/render";
import { buildPage, mockNetworkError, mockRoute } from "../../../tests/server";
import { receiveFrame } from "../../../tests/socket";
import { InboxScreen } from "./InboxScreen";
import { NotificationBell } from "./NotificationBell";

const notification = buildNotification();

function mockInbox(...notifications: InboxNotification[]) {
  const unreadCount = notifications.filter(({ readAt }) => readAt === null).length;
  mockRoute<PageInboxNotification>("get", "/notifications", buildPage(notifications));
  mockRoute<UnreadNotificationCount>("get", "/notifications/unread-count", { unreadCount });
}

beforeEach(() => mockInbox(notification));

it("opens from the bell, which has the unread count", async () => {
  const { getPathname } = await renderScreen(NotificationBell);

  await pressButton("Notifications, 1 unread");

  expect(getPathname()).toBe("/notifications");
});

it("lists a notification as it arrives", async () => {
  mockInbox();
  await renderScreen(InboxScreen);
  await screen.findByText("No notifications yet");
  mockInbox(notification);

  await receiveFrame({ type: "notification.new", subjectId: notification.subjectId });

  expect(await screen.findByText(notification.body)).toBeOnTheScreen();
});

it("opens the screen of a notification although it cannot be marked as read", async () => {
  mockNetworkError("post", `/notifications/${notification.id}/read`);
  const { getPathname } = await renderScreen(InboxScreen);

  await pressButton(/New challenge/);

  expect(getPathname()).toBe(notification.path);
});

it("marks all notifications as read", async () => {
  const requests = mockRoute("post", "/notifications/read");
  await renderScreen(InboxScreen);
  await screen.findByText("1 unread");
  mockInbox({ ...notification, readAt: notification.createdAt });

  await pressButton("Mark all as read");

  expect(await screen.findByText("All read")).toBeOnTheScreen();
  expect(requests).toHaveLength(1);
});

it("reports a failure to mark all as read", async () => {
  mockNetworkError("post", "/notifications/read");
  await renderScreen(InboxScreen);

  await pressButton("Mark all as read");

  expect(await screen.findByText(/The server is not responding/)).toBeOnTheScreen();
});
