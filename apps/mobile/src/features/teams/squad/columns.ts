/** Finds the shirt number and the name among the cells of a row. */

// Headers are compared in lower case, without accents, spaces or punctuation.
const SHIRT_HEADER =
  /^((n|no|num|numero)(de|du)?)?(maillot|dossard)$|^(shirt|jersey|squad)(no|number|#)?$/;
const NUMBER_HEADER = /^(#|n|no|nr|num|numeros?|number)((du)?joueur)?$/;
const FIRST_NAME_HEADER = /^(prenoms?(dujoueur)?|firstname|givenname)$/;
const NAME_HEADER =
  /^(noms?(defamille|dujoueur|complet|(et)?prenom)?|prenom(et)?nom|joueu(r|se)s?|players?|(last|sur|family|full|player)?name)$/;

const NUMBER_CELL = /^(#|n[°o]\.?)? ?\d{1,3}([.,]0*)?$/i;
/** An e-mail address, a date, a licence number or a category. */
const DATA_CELL = /@|\d{4}|^u\d+/i;
/** A position, a gender or an answer. */
const DETAIL_CELL =
  /^(gardien|defenseu|milieu|attaquant|ailier|capitaine|goalkeeper|defender|midfielder|forward|striker|captain)|^([a-z]|oui|non|yes|no)$/;
const MAX_NAME_CELL_COUNT = 2;

function normalizeCell(cell: string): string {
  return cell
    .normalize("NFD")
    .toLowerCase()
    .replace(/[^a-z\d#]/g, "");
}

function hasOneValue(cells: string[]): boolean {
  return cells.filter(Boolean).length === 1;
}

/** Returns the indexes of the number and name columns, or `undefined` if `cells` is not a header. */
export function findHeaderColumns(cells: string[]): number[] | undefined {
  if (hasOneValue(cells) || cells.some((cell) => NUMBER_CELL.test(cell))) return undefined;
  const headers = cells.map(normalizeCell);
  const findColumns = (patterns: RegExp[]): number[] =>
    patterns
      .map((pattern) => headers.findIndex((header) => pattern.test(header)))
      .filter((index) => index >= 0);

  const nameColumns = findColumns([FIRST_NAME_HEADER, NAME_HEADER]);
  if (nameColumns.length === 0) return undefined;
  // Without a number column, the rows have no number: another column could hold ages.
  return [...findColumns([SHIRT_HEADER, NUMBER_HEADER]).slice(0, 1), ...nameColumns];
}

function isNameCell(cell: string): boolean {
  return (
    /\p{L}/u.test(cell) &&
    !NUMBER_CELL.test(cell) &&
    !DATA_CELL.test(cell) &&
    !DETAIL_CELL.test(normalizeCell(cell))
  );
}

/** Returns the cells that hold the player: those at `headerColumns`, or else by their content. */
export function selectPlayerCells(cells: string[], headerColumns: number[] | undefined): string[] {
  if (hasOneValue(cells)) return cells;
  if (headerColumns) return headerColumns.map((index) => cells[index] ?? "");
  return [
    ...cells.filter((cell) => NUMBER_CELL.test(cell)),
    ...cells.filter(isNameCell).slice(0, MAX_NAME_CELL_COUNT),
  ];
}
