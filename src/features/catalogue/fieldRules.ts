import { parseDecimal } from "@/lib/text";
import type { Translate } from "@/locales/translator";

/** The server's limits for a name, a code or SKU, and an address or other short text. */
export const MAX_LENGTH = { name: 200, code: 100, shortText: 300 };

export interface NumberRange {
  min: number;
  max: number;
}

/** The `rules` of a `FormTextField`. */
interface TextRules {
  validate: (text: string) => true | string;
}

/** Unlike react-hook-form's `required`, also rejects text that is only whitespace. */
export function requireText(message: string): TextRules {
  return { validate: (text) => text.trim() !== "" || message };
}

/** Returns null unless `text` is a number from `min` to `max`. */
export function parseNumberInRange(text: string, { min, max }: NumberRange): number | null {
  const value = parseDecimal(text);
  return value !== null && value >= min && value <= max ? value : null;
}

export function requireInteger(range: NumberRange, t: Translate): TextRules {
  return {
    // Digits only: "1,000" or "1.000" would otherwise pass as the decimal number 1.
    validate: (text) =>
      (/^\d+$/.test(text.trim()) && parseNumberInRange(text, range) !== null) ||
      t("manage.editor.integerRequired", { ...range }),
  };
}
