import type { Place } from "@amical/api-client";

export function buildPlace(fields: Partial<Place> = {}): Place {
  return {
    code: "35238",
    name: "Rennes",
    postcode: "35000",
    departmentCode: "35",
    departmentName: "Ille-et-Vilaine",
    region: "bretagne",
    lat: 48.112,
    lng: -1.6743,
    address: "Stade Salengro, Rennes",
    distanceKm: null,
    ...fields,
  };
}
