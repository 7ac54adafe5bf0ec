import { generatedApi } from "./generated";

export const api = generatedApi;
