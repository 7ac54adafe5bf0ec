import type { PageAnnouncementCard, PageSentInterest } from "@amical/api-client";
import { screen } from "@testing-library/react-native";

import {
  ANNOUNCEMENT_ID,
  buildAnnouncement,
  buildInterest,
  buildOwnAnnouncement,
} from "../../../tests/factories/announcements";
import { buildOwnTeam } from "../../../tests/factories/teams";
import { pressButton, renderScreen } from "../../../tests/render";
import { buildPage, mockRoute } from "../../../tests/server";
import { OwnAnnouncementSections } from "./OwnAnnouncementSections";

it("omits the section that is empty", async () => {
  mockRoute<PageAnnouncementCard>("get", "/me/announcements", buildPage([buildOwnAnnouncement()]));
  mockRoute<PageSentInterest>("get", "/me/interests", buildPage([]));

  await renderScreen(OwnAnnouncementSections);

  await screen.findByText("My announcements");
  expect(screen.queryByText("Interests sent")).toBeNull();
});

it("opens the announcement of a sent interest", async () => {
  const interest = { ...buildInterest(), team: buildOwnTeam(), announcement: buildAnnouncement() };
  mockRoute<PageAnnouncementCard>("get", "/me/announcements", buildPage([]));
  mockRoute<PageSentInterest>("get", "/me/interests", buildPage([interest]));
  const { getPathname } = await renderScreen(OwnAnnouncementSections);

  await pressButton(/U13 A against FC Vincennes/);

  expect(getPathname()).toBe(`/announcements/${ANNOUNCEMENT_ID}`);
});
