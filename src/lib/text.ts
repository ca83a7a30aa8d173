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

/** Joins the details that are present into one line, such as a row's subtitle. */
export function joinDetails(details: (string | null | undefined | false)[]): string {
  return details.filter(Boolean).join(" · ");
}
