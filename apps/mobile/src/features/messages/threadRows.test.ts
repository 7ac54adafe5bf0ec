import { OTHER_COACH_ID } from "../../../tests/factories/coaches";
import {
  buildMessageCommand,
  buildOwnMessage,
  buildReceivedMessage,
} from "../../../tests/factories/messages";
import { buildThreadRows } from "./threadRows";

/** `localTimes` are newest first. */
function buildRowsAt(...localTimes: string[]) {
  const messages = localTimes.map((createdAt) => buildReceivedMessage({ createdAt }));
  return buildThreadRows(OTHER_COACH_ID, messages, []);
}

it("marks the first message of each day", () => {
  const rows = buildRowsAt("2027-01-09T00:02", "2027-01-09T00:01", "2027-01-08T23:59");

  expect(rows).toMatchObject([
    { isFirstOfDay: false },
    { isFirstOfDay: true },
    { isFirstOfDay: true },
  ]);
});

it("groups the messages that are at most five minutes apart", () => {
  const rows = buildRowsAt("2027-01-09T18:11", "2027-01-09T18:05", "2027-01-09T18:00");

  expect(rows).toMatchObject([
    { isLastOfGroup: true },
    { isLastOfGroup: true },
    { isLastOfGroup: false },
  ]);
});

it("ends a group when the sender changes", () => {
  const rows = buildThreadRows(OTHER_COACH_ID, [buildOwnMessage(), buildReceivedMessage()], []);

  expect(rows).toMatchObject([{ isLastOfGroup: true }, { isLastOfGroup: true }]);
});

it("omits the unsent messages of other threads", () => {
  const command = buildMessageCommand({ recipientId: "another-coach" });

  expect(buildThreadRows(OTHER_COACH_ID, [], [command])).toEqual([]);
});

it("omits a queued message that the history already has", () => {
  const command = buildMessageCommand();
  const message = buildOwnMessage({ clientId: command.clientId });

  expect(buildThreadRows(OTHER_COACH_ID, [message], [command])).toMatchObject([{ kind: "sent" }]);
});
