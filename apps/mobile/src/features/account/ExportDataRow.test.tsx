import type { ErrorResponse } from "@amical/api-client";
import { screen } from "@testing-library/react-native";

import { pressButton, renderScreen } from "../../../tests/render";
import { mockRoute } from "../../../tests/server";
import { ExportDataRow } from "./ExportDataRow";

it("says how long to wait after too many exports", async () => {
  mockRoute<ErrorResponse>(
    "post",
    "/me/export",
    { code: "rate_limited", message: "rate_limited" },
    { status: 429, headers: { "Retry-After": "7200" } },
  );
  await renderScreen(ExportDataRow);
  await pressButton("Export my data");

  await pressButton("Send the file");

  expect(await screen.findByRole("alert")).toHaveTextContent(/Retry in 2 hours/);
});
