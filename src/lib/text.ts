/** Shown for a figure that is loading or undefined, such as the coverage of no stops. */
export const MISSING_VALUE = "–";

/** Lowercases `text` and removes its accents, for comparisons that ignore both. */
export function foldText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
}

export function splitWords(text: string): string[] {
  return text.split(/\s+/).filter(Boolean);
}

export function getInitials(name: string): string {
  return splitWords(name)
    .slice(0, 2)
    .map((word) => Array.from(word)[0])
    .join("")
    .toUpperCase();
}

/** Parses a typed number with a decimal point or comma. Returns null for anything else. */
export function parseDecimal(text: string): number | null {
  const normalizedText = text.trim().replace(",", ".");
  return /^-?(\d{1,15}(\.\d*)?|\.\d+)$/.test(normalizedText) ? Number(normalizedText) : null;
}

/** Returns the separator of a number such as "1,250", which can mean 1250 as well as 1.25. */
export function findThousandsSeparator(text: string): string | null {
  return /^-?[1-9]\d{0,2}([.,])\d{3}$/.exec(text.trim())?.[1] ?? null;
}

/** The inverse of `parseDecimal`. 1.125 becomes "1.1250", so that no region reads it as 1125. */
export function formatDecimal(value: number): string {
  const text = String(value);
  // `String` uses an exponent below 0.000001.
  if (text.includes("e-")) return value.toFixed(20).replace(/0+$/, "");
  return findThousandsSeparator(text) === null ? text : `${text}0`;
}

/** Joins the details that are present into one line, such as a row's subtitle. */
export function joinDetails(details: (string | null | undefined | false)[]): string {
  return details.filter(Boolean).join(" · ");
}
