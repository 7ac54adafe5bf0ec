import { Button } from "@amical/ui";
import { screen, waitFor } from "@testing-library/react-native";

import { createTestAdapters } from "../../../tests/adapters";
import { setAppState } from "../../../tests/appState";
import { buildNotification } from "../../../tests/factories/notifications";
import { advanceTime, pressButton, renderScreen } from "../../../tests/render";
import { mockNetworkError, mockRoute } from "../../../tests/server";
import { closeSocket } from "../../../tests/socket";
import type { PushAdapter, PushPermission } from "../../adapters/types";
import { SECOND_MS } from "../../lib/dates";
import { PushManager } from "./PushManager";
import { PushPermissionBanner } from "./PushPermissionBanner";
import { usePushPrompt } from "./usePushPrompt";

const PROMPT_TITLE = "Don't miss the answer";

function TestScreen() {
  return (
    <>
      <Button label="Post" onPress={usePushPrompt()} />
      <PushPermissionBanner />
      <PushManager />
    </>
  );
}

async function renderWithPermission(
  permission: PushPermission,
  overrides: Partial<PushAdapter> = {},
) {
  const push = {
    ...createTestAdapters().push,
    ...overrides,
    getPermission: jest.fn(async () => permission),
  };
  const { getPathname } = await renderScreen(TestScreen, { adapters: { push } });
  await advanceTime(SECOND_MS);
  return { push, getPathname };
}

async function pressButtonAndWait(name: string) {
  await pressButton(name);
  await advanceTime(2 * SECOND_MS);
}

describe("prompt", () => {
  it("asks for nothing at launch", async () => {
    const { push } = await renderWithPermission("undetermined");

    expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen();
    expect(push.requestPermission).not.toHaveBeenCalled();
  });

  it("requests permission once the coach accepts the explanation", async () => {
    const { push } = await renderWithPermission("undetermined");

    await pressButtonAndWait("Post");
    await pressButtonAndWait("Notify me");

    expect(push.requestPermission).toHaveBeenCalledTimes(1);
  });

  it("does not ask again after Not now", async () => {
    await renderWithPermission("undetermined");
    await pressButtonAndWait("Post");
    await pressButtonAndWait("Not now");

    await pressButtonAndWait("Post");

    expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen();
  });

  it.each(["granted", "denied"] as const)(
    "does not ask when permission is %s",
    async (permission) => {
      await renderWithPermission(permission);

      await pressButtonAndWait("Post");

      expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen();
    },
  );
});

describe("banner", () => {
  it("opens the system settings when permission is denied", async () => {
    const { push } = await renderWithPermission("denied");

    await pressButton("Open settings");

    expect(push.openSystemSettings).toHaveBeenCalled();
  });

  it("disappears when permission was granted in the system settings", async () => {
    const { push } = await renderWithPermission("denied");
    push.getPermission.mockResolvedValue("granted");

    await setAppState("active");

    expect(screen.queryByText(/Notifications are off/)).not.toBeOnTheScreen();
  });
});

describe("token", () => {
  const getToken = async () => "device-token";

  it("is registered once permission is granted from the banner", async () => {
    const requests = mockRoute("put", "/me/push-token");
    await renderWithPermission("undetermined", { getToken });

    await pressButton("Turn on notifications");

    await waitFor(() => expect(requests).toMatchObject([{ body: { pushToken: "device-token" } }]));
  });

  it("is registered at the next connection after a failed request", async () => {
    mockNetworkError("put", "/me/push-token");
    await renderWithPermission("granted", { getToken });
    await closeSocket();
    const requests = mockRoute("put", "/me/push-token");

    await advanceTime(SECOND_MS);

    await waitFor(() => expect(requests).toHaveLength(1));
  });
});

describe("tap that launched the app", () => {
  const notification = buildNotification();

  async function launchByTap(path: string) {
    const requests = mockRoute("post", `/notifications/${notification.id}/read`);
    const { getPathname } = await renderWithPermission("granted", {
      subscribeToTaps(listener) {
        listener({ notificationId: notification.id, path });
        return jest.fn();
      },
    });
    return { requests, getPathname };
  }

  it("opens the screen of the notification", async () => {
    const { getPathname } = await launchByTap(notification.path);

    expect(getPathname()).toBe(notification.path);
  });

  it("marks the notification as read", async () => {
    const { requests } = await launchByTap(notification.path);

    await waitFor(() => expect(requests).toHaveLength(1));
  });

  it("opens the inbox for a path that is not linkable", async () => {
    const { getPathname } = await launchByTap("/settings/delete-account");

    expect(getPathname()).toBe("/notifications");
  });
});
