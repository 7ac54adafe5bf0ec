export * from "./api";
export type { ApiBaseQuery, ApiExtraArgument } from "./baseApi";
export * from "./generated";
export * from "./generatedConstraints";
export * from "./pagedEndpoints";
