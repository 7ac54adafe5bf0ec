import type { MatchSummary, MatchView } from "@amical/api-client";
import { http, HttpResponse } from "msw";

import { API_URL, buildPage, server } from "./server";

/** Answers `GET /matches` by `view` and `teamId`, in pages of `pageSize`, with a distinct id per match. */
export function mockMatchLists(lists: Partial<Record<MatchView, MatchSummary[]>>, pageSize = 20) {
  const matchesByView = new Map(Object.entries(lists));
  server.use(
    http.get(`${API_URL}/matches`, ({ request }) => {
      const {
        view = "upcoming",
        teamId,
        cursor = 0,
      } = Object.fromEntries(new URL(request.url).searchParams);
      const matches = (matchesByView.get(view) ?? [])
        .map((match, index) => ({ ...match, id: `${view}-${index}` }))
        .filter((match) => !teamId || [match.homeTeamId, match.awayTeamId].includes(teamId));
      const endIndex = Number(cursor) + pageSize;
      const nextCursor = endIndex < matches.length ? String(endIndex) : null;
      return HttpResponse.json(buildPage(matches.slice(Number(cursor), endIndex), nextCursor));
    }),
  );
}
