import type { ErrorResponse, OwnTeam, PageOwnTeam } from "@amical/api-client";
import { http, HttpResponse, type JsonBodyType } from "msw";
import { setupServer } from "msw/native";

import { buildOwnCoach } from "./factories/coaches";

export const API_URL = "http://localhost:8000";

type Method = "get" | "post" | "put" | "patch" | "delete";
type RecordedRequest = { url: URL; headers: Headers; body: unknown };

export const server = setupServer(
  http.get(`${API_URL}/me`, () => HttpResponse.json(buildOwnCoach())),
  http.get(`${API_URL}/me/teams`, () => HttpResponse.json(buildPage([]))),
);

export function buildPage<Item>(items: Item[], nextCursor: string | null = null) {
  return { items, nextCursor };
}

/** Answers a route with `body`. Returns the list to which its requests are appended. */
export function mockRoute<Body extends JsonBodyType>(
  method: Method,
  path: string,
  body?: Body,
  init?: ResponseInit,
) {
  const requests: RecordedRequest[] = [];
  server.use(
    http[method](API_URL + path, async ({ request }) => {
      const text = await request.text();
      requests.push({
        url: new URL(request.url),
        headers: request.headers,
        body: text ? JSON.parse(text) : undefined,
      });
      return body === undefined
        ? new HttpResponse(null, { status: 204 })
        : HttpResponse.json(body, init);
    }),
  );
  return requests;
}

export function mockRouteError(
  method: Method,
  path: string,
  status: number,
  error: Omit<ErrorResponse, "message">,
) {
  return mockRoute<ErrorResponse>(method, path, { message: error.code, ...error }, { status });
}

export function mockNetworkError(method: Method, path: string) {
  server.use(http[method](API_URL + path, () => HttpResponse.error()));
}

export function mockOwnTeams(...teams: OwnTeam[]) {
  mockRoute<PageOwnTeam>("get", "/me/teams", buildPage(teams));
}
