import type { ReactNode } from "react";

export type Option<Value> = {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
};
