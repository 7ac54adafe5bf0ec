import type { PageOpenItem } from "@amical/api-client";
import { screen } from "@testing-library/react-native";

import { buildOtherCoach, OTHER_COACH_ID } from "../../../tests/factories/coaches";
import { buildOpenMatchItem } from "../../../tests/factories/moderation";
import {
  pressButton,
  renderScreen,
  selectOption,
  setNetworkConnected,
} from "../../../tests/render";
import { buildPage, mockNetworkError, mockRoute } from "../../../tests/server";
import { ModerationMenuButton } from "./ModerationMenuButton";
import type { ReportSubject } from "./ReportSheet";

async function openMenu(subject: ReportSubject = { type: "coach", id: OTHER_COACH_ID }) {
  await renderScreen(() => (
    <ModerationMenuButton coach={buildOtherCoach()} reportSubject={subject} />
  ));
  await pressButton("More actions");
}

async function reportSpam(subject?: ReportSubject) {
  const requests = mockRoute("post", "/abuse-reports");
  await openMenu(subject);
  await pressButton(/^Report this/);
  await selectOption("Spam");
  await pressButton("Send the report");
  await screen.findByText("Report sent");
  return requests;
}

beforeEach(() => {
  mockRoute<PageOpenItem>("get", "/coaches/:id/open-items", buildPage([buildOpenMatchItem()]));
});

it("reports the given subject", async () => {
  const requests = await reportSpam({ type: "announcement", id: "announcement-id" });

  expect(requests[0]?.body).toMatchObject({
    subjectType: "announcement",
    subjectId: "announcement-id",
    reason: "spam",
  });
});

it("offers a block after a report", async () => {
  await reportSpam();

  await pressButton("Block Sophie");

  expect(await screen.findByRole("heading", { name: "Block Sophie?" })).toBeOnTheScreen();
});

it("requires a reason for a report", async () => {
  await openMenu();
  await pressButton("Report this coach");

  await pressButton("Send the report");

  expect(await screen.findByRole("alert")).toHaveTextContent("Required");
});

it("says that reporting a conversation discloses its messages", async () => {
  await openMenu({ type: "conversation", id: OTHER_COACH_ID });

  await pressButton("Report this conversation");

  expect(await screen.findByText(/last 20 messages/)).toBeOnTheScreen();
});

it("lists what a block cancels", async () => {
  await openMenu();

  await pressButton("Block Sophie");

  expect(await screen.findByText("Match against FC Vincennes")).toBeOnTheScreen();
});

it("explains a failed block", async () => {
  mockNetworkError("put", "/coaches/:id/block");
  await openMenu();
  await pressButton("Block Sophie");

  await pressButton("Block");

  expect(await screen.findByText(/The server is not responding/)).toBeOnTheScreen();
});

it("disables Block while offline", async () => {
  await openMenu();

  await setNetworkConnected(false);

  expect(screen.getByRole("button", { name: /Block Sophie/ })).toBeDisabled();
});
