import { getClubInitials, getPersonInitials } from "./initials";

it.each([
  ["ES Montreuil", "ESM"],
  ["A.S. Ivry", "ASI"],
  ["Étoile d’Aubagne", "ÉA"],
  ["Entente Sportive Saint-Rémy-en-Bouzemont", "ESS"],
])("abbreviates the club %s to %s", (club, expectedInitials) => {
  expect(getClubInitials(club)).toBe(expectedInitials);
});

it("capitalizes the initials of a person", () => {
  expect(getPersonInitials("élodie", "marie")).toBe("ÉM");
});
