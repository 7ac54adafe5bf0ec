import { en, fr } from ".";

function flattenStrings(strings: object, prefix = ""): [key: string, text: string][] {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`),
  );
}

/** `count` is omitted, because a singular form can spell it out. */
function getPlaceholdersByKey(strings: object) {
  return Object.fromEntries(
    flattenStrings(strings).map(([key, text]) => [key, new Set(text.match(/{{(?!count}})\w+}}/g))]),
  );
}

it("has the same keys and placeholders in French and English", () => {
  expect(getPlaceholdersByKey(fr)).toEqual(getPlaceholdersByKey(en));
});

it("uses typographic apostrophes and no-break spaces in French", () => {
  expect(flattenStrings(fr).filter(([, text]) => /'| [?!:;»]|« /.test(text))).toEqual([]);
});
