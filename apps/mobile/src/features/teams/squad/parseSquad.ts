import { findHeaderColumns, selectPlayerCells } from "./columns";
import { parsePlayer, type PlayerResult } from "./parsePlayer";
import { splitRows, type SquadRow } from "./rows";

/** "Équipe 2" and "Total 14" would otherwise be read as players. */
const TITLE =
  /^[^\p{L}\d]*(convocation|effectif|[ée]quipe|joueurs|joueuses|liste|match|(n° ?|num[ée]ro )?(pr[ée])?nom|players|saison|season|squad|team|total)(?!\p{L})/iu;

export type SquadLine = { text: string } & (PlayerResult | { kind: "heading" });

function parseRow({ text, cells }: SquadRow, headerColumns: number[] | undefined): SquadLine[] {
  // "9 Noah, 10 Jade" lists several players on one row.
  const cellLines = cells.filter(Boolean).map((cell) => ({ text: cell, ...parsePlayer(cell) }));
  const playerCount = cellLines.filter((line) => line.kind === "player").length;
  if (!headerColumns && playerCount > 1) return cellLines;

  const playerText = selectPlayerCells(cells, headerColumns).join(" ");
  const result = parsePlayer(playerText);
  const isTitle = TITLE.test(result.kind === "player" ? result.player.name : text);
  return [isTitle ? { text, kind: "heading" } : { text, ...result }];
}

function markTakenNumbers(lines: SquadLine[], takenNumbers: number[]): SquadLine[] {
  const usedNumbers = new Set(takenNumbers);
  return lines.map((line) => {
    if (line.kind !== "player") return line;
    if (usedNumbers.has(line.player.number)) {
      return { text: line.text, kind: "error", error: "takenNumber" };
    }
    usedNumbers.add(line.player.number);
    return line;
  });
}

/** Reads a list pasted from a message or a spreadsheet. Every non-empty line has a result. */
export function parseSquad(text: string, takenNumbers: number[]): SquadLine[] {
  const rows = splitRows(text);
  const firstHeaderIndex = rows.findIndex((row) => findHeaderColumns(row.cells));
  let headerColumns: number[] | undefined;
  const lines = rows.flatMap((row, index): SquadLine[] => {
    const columns = findHeaderColumns(row.cells);
    headerColumns = columns ?? headerColumns;
    const isTableTitle = index < firstHeaderIndex && parsePlayer(row.text).kind === "error";
    if (columns || isTableTitle) return [{ text: row.text, kind: "heading" }];
    return parseRow(row, headerColumns);
  });
  return markTakenNumbers(lines, takenNumbers);
}
