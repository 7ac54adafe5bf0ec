import { act, screen } from "@testing-library/react-native";

import { buildMessageCommand } from "../../../tests/factories/messages";
import { advanceTime, renderScreen } from "../../../tests/render";
import { rejectLastCommand } from "../../../tests/socket";
import { commandQueued } from "../../store/offlineQueue/slice";
import { useRejectedMessageToast } from "./useRejectedMessageToast";

const TOAST_TEXT = "Message not sent. This coach is no longer available";

function Layout() {
  useRejectedMessageToast();
  return null;
}

beforeEach(async () => {
  const { store } = await renderScreen(Layout);
  await act(async () => store.dispatch(commandQueued(buildMessageCommand())));
  await rejectLastCommand(404, "not_found");
});

it("reports a rejected message with its reason", () => {
  expect(screen.getByText(TOAST_TEXT)).toBeOnTheScreen();
});

it("does not repeat the report after a restart", async () => {
  screen.unmount();

  await renderScreen(Layout);
  await advanceTime(0);

  expect(screen.queryByText(TOAST_TEXT)).not.toBeOnTheScreen();
});
