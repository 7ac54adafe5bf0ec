const MAX_CLUB_INITIAL_COUNT = 3;
const FRENCH_PARTICLES = new Set([
  "d",
  "de",
  "des",
  "du",
  "en",
  "et",
  "l",
  "la",
  "le",
  "les",
  "sur",
]);

function getFirstCodePoint(text: string): string {
  return Array.from(text)[0] ?? "";
}

function isAcronym(word: string): boolean {
  return word.length <= MAX_CLUB_INITIAL_COUNT && word === word.toUpperCase();
}

export function getPersonInitials(firstName: string, lastName: string): string {
  return (getFirstCodePoint(firstName) + getFirstCodePoint(lastName)).toUpperCase();
}

/** Returns up to three letters for a crest: "ES Montreuil" gives "ESM". */
export function getClubInitials(club: string): string {
  const letters = club
    .split(/[\s'’.-]+/)
    .filter((word) => !FRENCH_PARTICLES.has(word.toLowerCase()))
    .flatMap((word) => (isAcronym(word) ? Array.from(word) : [getFirstCodePoint(word)]));
  return letters.slice(0, MAX_CLUB_INITIAL_COUNT).join("").toUpperCase();
}
