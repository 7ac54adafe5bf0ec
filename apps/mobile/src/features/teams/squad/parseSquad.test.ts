import { parseSquad } from "./parseSquad";

function summarizeLines(text: string, takenNumbers: number[] = []) {
  return parseSquad(text, takenNumbers).map((line) => {
    if (line.kind === "player") return `${line.player.number} ${line.player.name}`;
    return line.kind === "error" ? line.error : line.kind;
  });
}

it.each([
  "9 Noah",
  "Noah 9",
  "9. Noah",
  "9.Noah",
  "9) Noah",
  "09 - Noah",
  "Noah : 9",
  "#9 Noah",
  "Noah #9",
  "n°9 - Noah",
  "Nº 9 Noah",
  "Noah, numéro 9",
  "Noah (9)",
  "Noah (n°9)",
  "- 9 Noah",
  "• Noah 9",
  "⚽ *9 Noah* ✅",
  "9️⃣ Noah",
  "9 Noah (gardien)",
  "9 Noah, 12 ans",
  "Noah;9",
  "Noah,9",
  "9\tNoah",
  "\t9\tNoah\t\t",
  "| 9 | Noah |",
  '"Noah";"9"',
  "9,00;Noah",
  '"9,00",Noah',
  "9;Noah;Attaquant;M;12/03/2014;parent@example.org;06 12 34 56 78",
  "\ufeff9\u00a0Noah\u202f\u200e",
])("reads %j as Noah with number 9", (text) => {
  expect(summarizeLines(text)).toEqual(["9 Noah"]);
});

it.each(["Jean-Léo Da Silva", "Inès N’Diaye", "Noah D.", "Bruno", "Noméa", "محمد"])(
  "keeps the name %s whole",
  (name) => {
    expect(summarizeLines(`${name} 9`)).toEqual([`9 ${name}`]);
  },
);

it.each([
  ["Noah", "missingNumber"],
  ["#9", "missingName"],
  ["0 Noah", "invalidNumber"],
  ["Noah;100", "invalidNumber"],
  ["RDV 9h30", "invalidNumber"],
  ["1. Noah 9", "ambiguousNumber"],
  ["Noah;9;12", "ambiguousNumber"],
  ["Samedi 16 janvier", "ambiguousNumber"],
  [`9 ${"a".repeat(81)}`, "nameTooLong"],
])("marks %j as %s", (text, expectedError) => {
  expect(summarizeLines(text)).toEqual([expectedError]);
});

it.each(["\n", "\r\n", "\r", "\n \n;;\n", ", "])("separates players at %j", (separator) => {
  expect(summarizeLines(`9 Noah${separator}7 Inès`)).toEqual(["9 Noah", "7 Inès"]);
});

it.each(["Effectif U13 :", "Équipe 2", "Joueurs", "N° Prénom", "Numéro;Nom", "#;Player"])(
  "skips the heading %j",
  (heading) => {
    expect(summarizeLines(`${heading}\n9;Noah`)).toEqual(["heading", "9 Noah"]);
  },
);

it("skips any title above a header row", () => {
  expect(summarizeLines("ES Montreuil;\nN°;Nom\n9;Noah")).toEqual(["heading", "heading", "9 Noah"]);
});

it("reads only the columns that the header names", () => {
  const text = "N°\tNOM\tPrénom\tÂge\tN° de maillot\n1\tDupont\tNoah\t12\t9";

  expect(summarizeLines(text)).toEqual(["heading", "9 Noah Dupont"]);
});

it("does not read an age column as shirt numbers", () => {
  expect(summarizeLines("Prénom;Âge\nNoah;12")).toEqual(["heading", "missingNumber"]);
});

it("keeps a quoted cell whole across a delimiter and a line break", () => {
  const text = 'Name,Note,Number\nNoah,"fast, left\nfoot",9';

  expect(summarizeLines(text)).toEqual(["heading", "9 Noah"]);
});

it("marks a number that the team already has", () => {
  expect(summarizeLines("9 Noah", [9])).toEqual(["takenNumber"]);
});

it("marks the second use of a number in the list", () => {
  expect(summarizeLines("9 Noah\n9 Adam")).toEqual(["9 Noah", "takenNumber"]);
});
