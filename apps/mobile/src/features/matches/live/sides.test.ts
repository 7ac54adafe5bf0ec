import { buildMatch } from "../../../../tests/factories/matches";
import { formatSide, getDistinctKitColor } from "./sides";

const { homeTeam, awayTeam } = buildMatch();

it.each([
  ["blue", "red", "red"],
  ["blue", "blue", "yellow"],
  ["white", "white", "navy"],
] as const)("against %s, shows an away kit in %s as %s", (homeColor, awayColor, expectedColor) => {
  const match = buildMatch({
    homeTeam: { ...homeTeam, kitColor: homeColor },
    awayTeam: { ...awayTeam, kitColor: awayColor },
  });

  expect(getDistinctKitColor(match, "away")).toBe(expectedColor);
});

it("adds the team's name when both teams are of one club", () => {
  const match = buildMatch({ awayTeam: { ...awayTeam, club: homeTeam.club, name: "U13 B" } });

  expect(formatSide(match, "away")).toBe("U13 B ES Montreuil");
});
