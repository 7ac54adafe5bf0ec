import type { MatchDetail } from "@amical/api-client";
import { screen, waitFor } from "@testing-library/react-native";

import { OTHER_COACH_ID } from "../../../../tests/factories/coaches";
import {
  buildGoal,
  buildKickoff,
  buildMatch,
  buildScoreReport,
  MATCH_ID,
} from "../../../../tests/factories/matches";
import { pressButton, renderScreen, setNetworkConnected } from "../../../../tests/render";
import { mockNetworkError, mockRoute } from "../../../../tests/server";
import { receiveFrame } from "../../../../tests/socket";
import { ResultScreen } from "./ResultScreen";

const REPORT_PATH = `/matches/${MATCH_ID}/score-report`;
const DISPUTE = {
  state: "disputed",
  ownReport: buildScoreReport(3, 1),
  opponentReport: buildScoreReport(2, 2),
} as const;

function buildEndedMatch(fields: Partial<MatchDetail>) {
  return buildMatch({
    ...buildKickoff(-90),
    state: "ended",
    homeScore: 2,
    awayScore: 1,
    ...fields,
  });
}

function renderResult(fields: Partial<MatchDetail> = {}) {
  mockRoute<MatchDetail>("get", `/matches/${MATCH_ID}`, buildEndedMatch(fields));
  return renderScreen(ResultScreen, { params: { id: MATCH_ID } });
}

function mockReport(fields: Partial<MatchDetail> = {}) {
  return mockRoute<MatchDetail>("put", REPORT_PATH, buildEndedMatch({ version: 2, ...fields }));
}

it("submits the live score", async () => {
  const requests = mockReport();
  await renderResult();

  await pressButton("Submit 2 – 1");

  await waitFor(() => expect(requests[0]?.body).toEqual({ homeScore: 2, awayScore: 1 }));
});

it("waits for the opponent after the first report", async () => {
  mockReport({ ownReport: buildScoreReport(2, 1) });
  await renderResult();

  await pressButton("Submit 2 – 1");

  expect(await screen.findByText("Waiting for confirmation")).toBeOnTheScreen();
});

it("takes the score of a match that nobody started", async () => {
  const requests = mockReport();
  await renderResult({ state: "scheduled", needsScore: true, homeScore: 0, awayScore: 0 });

  await pressButton("One more goal for FC Vincennes");
  await pressButton("Submit 0 – 1");

  await waitFor(() => expect(requests[0]?.body).toEqual({ homeScore: 0, awayScore: 1 }));
});

it("keeps each score between 0 and 99", async () => {
  await renderResult({ homeScore: 0, awayScore: 99 });

  expect(await screen.findByLabelText("One goal less for ES Montreuil")).toBeDisabled();
  expect(screen.getByLabelText("One more goal for FC Vincennes")).toBeDisabled();
});

it("keeps the corrected score after a network error", async () => {
  mockNetworkError("put", REPORT_PATH);
  await renderResult();
  await pressButton("One goal less for ES Montreuil");

  await pressButton("Submit 1 – 1");

  expect(await screen.findByRole("alert")).toHaveTextContent(/not responding/);
  expect(screen.getByRole("button", { name: "Submit 1 – 1" })).toBeEnabled();
});

it("disables the submission offline", async () => {
  await renderResult();
  await screen.findByText("Check the final score");

  await setNetworkConnected(false);

  expect(screen.getByRole("button", { name: "Submit 2 – 1" })).toBeDisabled();
});

it("changes the coach's own report", async () => {
  const requests = mockReport();
  await renderResult({ ownReport: buildScoreReport(3, 1) });

  await pressButton("Change my score");
  await pressButton("One more goal for ES Montreuil");
  await pressButton("Submit 4 – 1");

  await waitFor(() => expect(requests[0]?.body).toEqual({ homeScore: 4, awayScore: 1 }));
});

it("asks for a confirmation when the opponent reports first", async () => {
  await renderResult();
  await screen.findByText("Check the final score");

  await receiveFrame({
    type: "result.requested",
    match: buildEndedMatch({ version: 2, opponentReport: buildScoreReport(2, 2) }),
  });

  expect(await screen.findByRole("button", { name: "Confirm 2 – 2" })).toBeOnTheScreen();
});

it.each([
  ["a request", { opponentReport: DISPUTE.opponentReport }],
  ["a dispute", DISPUTE],
])("confirms %s by reporting the opponent's score", async (_name, fields) => {
  const requests = mockReport({ state: "confirmed" });
  await renderResult(fields);

  await pressButton("Confirm 2 – 2");

  expect(await screen.findByRole("heading", { name: "Result confirmed" })).toBeOnTheScreen();
  expect(requests[0]?.body).toEqual({ homeScore: 2, awayScore: 2 });
});

it("requires another score for a dispute", async () => {
  await renderResult({ opponentReport: DISPUTE.opponentReport });

  await pressButton("Dispute");

  expect(await screen.findByRole("button", { name: "Submit 2 – 2" })).toBeDisabled();
});

it("opens the message thread after a dispute", async () => {
  mockReport(DISPUTE);
  const { getPathname } = await renderResult({ opponentReport: DISPUTE.opponentReport });

  await pressButton("Dispute");
  await pressButton("One more goal for ES Montreuil");
  await pressButton("Submit 3 – 2");

  await waitFor(() => expect(getPathname()).toBe(`/conversations/${OTHER_COACH_ID}`));
});

it("shows a dispute with a blocked coach without the thread", async () => {
  await renderResult({ ...DISPUTE, opponentCoach: null });

  expect(await screen.findByText("3 – 1")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /Message/ })).not.toBeOnTheScreen();
});

it("says when the confirmed score differs from the goals", async () => {
  await renderResult({ state: "confirmed", goals: [buildGoal()], scoreDiffersFromGoals: true });

  expect(
    await screen.findByText("The confirmed score (2 – 1) differs from the recorded goals (1 – 0)."),
  ).toBeOnTheScreen();
});

it("leads from a confirmed result to Who played", async () => {
  const { getPathname } = await renderResult({ state: "confirmed" });

  await pressButton("Who played?");

  expect(getPathname()).toBe(`/matches/${MATCH_ID}/playing-time`);
});

it("redirects a cancelled match to its detail", async () => {
  const { getPathname } = await renderResult({ state: "cancelled" });

  await waitFor(() => expect(getPathname()).toBe(`/matches/${MATCH_ID}`));
});

it("opens the profile of the opposing coach", async () => {
  const { getPathname } = await renderResult();

  await pressButton(/Sophie Martin/);

  expect(getPathname()).toBe(`/coaches/${OTHER_COACH_ID}`);
});
