/** Writes the enum values and field limits of openapi.json as constants, for the app's forms. */

import { readFileSync, writeFileSync } from "node:fs";

const LIMIT_KEYWORDS = ["minLength", "maxLength", "minimum", "maximum", "maxItems"];

type Schema = { enum?: string[]; anyOf?: Schema[]; properties?: Record<string, Schema> };

/** Maps the values of `schemas`, and omits those that map to an empty object or array. */
function mapSchemas(
  schemas: Record<string, Schema>,
  mapSchema: (schema: Schema) => object,
): object {
  const entries = Object.entries(schemas).map(
    ([name, schema]) => [name, mapSchema(schema)] as const,
  );
  return Object.fromEntries(entries.filter(([, value]) => Object.keys(value).length > 0));
}

function getLimits(field: Schema): object {
  // A nullable field has its limits on the first member of `anyOf`.
  const keywords = Object.entries(field.anyOf?.[0] ?? field);
  return Object.fromEntries(keywords.filter(([keyword]) => LIMIT_KEYWORDS.includes(keyword)));
}

const document: { components: { schemas: Record<string, Schema> } } = JSON.parse(
  readFileSync("server/openapi.json", "utf8"),
);
const { schemas } = document.components;
const enumValues = mapSchemas(schemas, (schema) => schema.enum ?? []);
const fieldLimits = mapSchemas(schemas, (schema) => mapSchemas(schema.properties ?? {}, getLimits));

writeFileSync(
  "packages/api-client/src/generatedConstraints.ts",
  `// Generated from server/openapi.json by \`npm run generate\`.

export const enumValues = ${JSON.stringify(enumValues)} as const;

export const fieldLimits = ${JSON.stringify(fieldLimits)} as const;
`,
);
