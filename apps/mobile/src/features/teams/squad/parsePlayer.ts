import { fieldLimits, type PlayerInput } from "@amical/api-client";

import { countCodePoints } from "../../../lib/text";
import { isShirtNumber } from "./shirtNumbers";

const NUMBER_PREFIX = /(^|[^\p{L}])(?:n ?°|no\.?|num[ée]ro) ?(?=\d)/giu;
/** "(gardien)", "12 ans" */
const REMARK = /\(\p{L}[^()]*\)|\b\d+ ?ans\b/gu;
/** A number, a date or a time; an initial; a word. Bullets, emoji and punctuation match none. */
const TOKEN = /\d+(?:[.,/:h]\d+)*|\p{L}\.|\p{L}[\p{L}\p{M}\d]*(?:['’‐-]\p{L}+)*/gu;

type PlayerError =
  | "missingNumber"
  | "missingName"
  | "invalidNumber"
  | "ambiguousNumber"
  | "takenNumber"
  | "nameTooLong";

export type PlayerResult =
  | { kind: "player"; player: PlayerInput }
  | { kind: "error"; error: PlayerError };

function isNumeric(token: string): boolean {
  return /^\d/.test(token);
}

/** Reads a name with one shirt number before or after it. */
export function parsePlayer(text: string): PlayerResult {
  const tokens: string[] =
    text.replace(NUMBER_PREFIX, "$1").replace(REMARK, " ").match(TOKEN) ?? [];
  const name = tokens.filter((token) => !isNumeric(token)).join(" ");
  const [numberToken, ...otherNumberTokens] = tokens.filter(isNumeric);
  if (numberToken === undefined) return { kind: "error", error: "missingNumber" };
  if (name === "") return { kind: "error", error: "missingName" };

  const isBetweenWords = numberToken !== tokens[0] && numberToken !== tokens.at(-1);
  if (otherNumberTokens.length > 0 || isBetweenWords)
    return { kind: "error", error: "ambiguousNumber" };

  // A French spreadsheet can format 9 as "9,00".
  const number = Number(numberToken.replace(",", "."));
  if (!isShirtNumber(number)) return { kind: "error", error: "invalidNumber" };
  if (countCodePoints(name) > fieldLimits.PlayerInput.name.maxLength) {
    return { kind: "error", error: "nameTooLong" };
  }
  return { kind: "player", player: { name, number } };
}
