import { screen } from "@testing-library/react-native";

import { OTHER_COACH_ID } from "../../../tests/factories/coaches";
import { fillField, pressButton, renderScreen } from "../../../tests/render";
import { FakeWebSocket } from "../../../tests/socket";
import { Composer } from "./Composer";

function renderComposer() {
  return renderScreen(() => <Composer recipientId={OTHER_COACH_ID} onSent={jest.fn()} />);
}

async function writeDraft(text: string) {
  await renderComposer();
  await fillField("Your message", text);
}

it("sends the trimmed text", async () => {
  await writeDraft("  Hello\n");

  await pressButton("Send");

  expect(FakeWebSocket.sentCommands).toMatchObject([
    { type: "message.send", recipientId: OTHER_COACH_ID, text: "Hello" },
  ]);
});

it("clears the field after sending", async () => {
  await writeDraft("Hello");

  await pressButton("Send");

  expect(screen.getByLabelText("Your message")).toHaveDisplayValue("");
});

it("disables Send for whitespace", async () => {
  await writeDraft(" \n ");

  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
});

it("sends 2,000 emoji", async () => {
  await writeDraft("🥅".repeat(2000));

  await pressButton("Send");

  expect(FakeWebSocket.sentCommands).toMatchObject([{ text: "🥅".repeat(2000) }]);
});

it("shows the counter near the limit", async () => {
  await writeDraft("a".repeat(1800));

  expect(screen.getByText("1800 / 2000")).toBeOnTheScreen();
});

it("disables Send with the reason at 2,001 characters", async () => {
  await writeDraft("a".repeat(2001));

  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
  expect(screen.getByRole("alert")).toHaveTextContent("At most 2000 characters");
});

it("restores the draft after a restart", async () => {
  await writeDraft("We will be twelve");
  screen.unmount();

  await renderComposer();

  expect(await screen.findByDisplayValue("We will be twelve")).toBeOnTheScreen();
});
