import { fieldLimits, type Venue } from "@amical/api-client";
import { z } from "zod/mini";

import { i18n } from "../../lib/i18n";
import { buildTextSchema } from "../../lib/validation";

/** The value of an `AddressField`. It has coordinates once the coach has chosen a commune. */
export type AddressValue = { text: string; coordinates: { lat: number; lng: number } | null };

/** An address with the coordinates of its commune, as the API takes it. */
export type Location = Pick<Venue, "place" | "lat" | "lng">;

export const EMPTY_ADDRESS: AddressValue = { text: "", coordinates: null };

const addressTextSchema = buildTextSchema(fieldLimits.TeamInput.groundAddress);

/** Turns an `AddressValue` into a `Location`, and reports any error on the field itself. */
export const addressSchema = z.pipe(
  z.custom<AddressValue>(),
  z.transform(({ text, coordinates }: AddressValue, context) => {
    const result = addressTextSchema.safeParse(text);
    if (result.success && coordinates) return { place: result.data, ...coordinates };
    const message = result.error?.issues[0]?.message ?? i18n.t("places.chooseCommune");
    context.issues.push({ code: "custom", input: text, message });
    return z.NEVER;
  }),
);

export function buildAddressValue({ place, lat, lng }: Location): AddressValue {
  return { text: place, coordinates: { lat, lng } };
}

/** "Montreuil (93)" */
export function formatCommune(commune: string, departmentCode: string): string {
  return `${commune} (${departmentCode})`;
}

/** "Stade des Guilands" for "Stade des Guilands, Montreuil", where the commune has its own line. */
export function removeCommuneSuffix(address: string, commune: string): string {
  const suffix = `, ${commune}`;
  return address.endsWith(suffix) ? address.slice(0, -suffix.length) : address;
}
