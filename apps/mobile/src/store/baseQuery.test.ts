import { api } from "@amical/api-client";

import { advanceTime, loadTestStore, TEST_SESSION } from "../../tests/render";
import { mockRoute, mockRouteError } from "../../tests/server";
import { selectSession, signedIn } from "./session";

async function sendRequest() {
  const store = await loadTestStore();
  store.dispatch(signedIn(TEST_SESSION));
  const result = store.dispatch(api.endpoints.requestDataExport.initiate());
  await advanceTime(100);
  return { ...(await result), session: selectSession(store.getState()) };
}

it("sends the session token in the Authorization header", async () => {
  const requests = mockRoute("post", "/me/export");

  await sendRequest();

  expect(requests[0]?.headers.get("Authorization")).toBe(`Bearer ${TEST_SESSION.token}`);
});

it("signs out on a 401", async () => {
  mockRouteError("post", "/me/export", 401, { code: "unauthorized" });

  expect((await sendRequest()).session).toBeNull();
});

it("stays signed in on a 403", async () => {
  mockRouteError("post", "/me/export", 403, { code: "forbidden" });

  expect((await sendRequest()).session).toEqual(TEST_SESSION);
});

it("reports a proxy's error page as an internal error", async () => {
  mockRoute("post", "/me/export", "Bad Gateway", { status: 502 });

  expect((await sendRequest()).error).toMatchObject({ code: "internal_error" });
});
