/** Splits pasted text into rows and cells. A message can use another delimiter on each row. */

/** By priority: a comma inside a row that has tabs or semicolons belongs to its cell. */
const DELIMITERS = ["\t", ";", "|", ","];

/** A byte order mark, a zero-width space or a direction mark. */
const INVISIBLE_CHARACTER = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const LINE_BREAK = /[\n\r\u2028\u2029]/;
const QUOTED_CELL = /(^|[\t;|,]) ?"((?:[^"]|"")*)"(?= ?(?:$|[\t;|,]))/gm;
const SEPARATOR_IN_CELL = /[\t;|\n\r]|,(?!\d)/g;

export type SquadRow = { text: string; cells: string[] };

/** Removes the quotes of each cell, and the separators in it, which a player's name never needs. */
function unquoteCells(text: string): string {
  return text.replace(
    QUOTED_CELL,
    (_match, delimiter: string, cell: string) =>
      delimiter + cell.replace(SEPARATOR_IN_CELL, " ").replaceAll(",", "."),
  );
}

function splitCells(line: string): string[] {
  const delimiter = DELIMITERS.find((candidate) => line.trim().includes(candidate));
  return (delimiter ? line.split(delimiter) : [line]).map((cell) => cell.trim());
}

/** Returns the rows of `text` that have a letter or a digit. */
export function splitRows(text: string): SquadRow[] {
  return unquoteCells(text.normalize("NFKC").replace(INVISIBLE_CHARACTER, ""))
    .split(LINE_BREAK)
    .filter((line) => /[\p{L}\d]/u.test(line))
    .map((line) => ({ text: line.trim(), cells: splitCells(line) }));
}
