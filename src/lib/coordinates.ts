import type { Position } from "./geometry";
import { parseDecimal } from "./text";

/** About 10 cm. */
const DECIMAL_PLACES = 6;

export function roundPosition({ lat, lng }: Position): Position {
  return { lat: Number(lat.toFixed(DECIMAL_PLACES)), lng: Number(lng.toFixed(DECIMAL_PLACES)) };
}

export function formatCoordinates({ lat, lng }: Position): string {
  return `${lat}, ${lng}`;
}

/** Parses "latitude, longitude" in degrees, with decimal points or commas. Null if invalid. */
export function parseCoordinates(text: string): Position | null {
  // Without a decimal point, a comma between digits is the decimal separator.
  const separator = text.includes(".") ? /[\s,;()]+/ : /,?[\s;()]+/;
  const numbers = text.split(separator).filter(Boolean).map(parseDecimal);
  const [lat = null, lng = null] = numbers;
  if (numbers.length !== 2 || lat === null || lng === null) return null;
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}
