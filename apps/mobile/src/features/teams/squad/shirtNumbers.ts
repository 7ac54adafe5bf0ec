import { fieldLimits } from "@amical/api-client";

export const SHIRT_NUMBER_LIMITS = fieldLimits.PlayerInput.number;

const { minimum, maximum } = SHIRT_NUMBER_LIMITS;
const SHIRT_NUMBERS = Array.from({ length: maximum - minimum + 1 }, (_, index) => minimum + index);

export function isShirtNumber(value: number): boolean {
  return SHIRT_NUMBERS.includes(value);
}

export function findFreeShirtNumber(takenNumbers: number[]): number | undefined {
  return SHIRT_NUMBERS.find((number) => !takenNumbers.includes(number));
}
