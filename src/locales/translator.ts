import { I18n } from "i18n-js";

import { en } from "./en";
import { es } from "./es";

export const LANGUAGES = ["en", "es"] as const;
export type Language = (typeof LANGUAGES)[number];

type PluralForms = { one: string; other: string };

/** The dot-separated paths to the texts of `Messages`. */
type MessagePath<Messages> = {
  [Key in keyof Messages & string]: Messages[Key] extends string | PluralForms
    ? Key
    : `${Key}.${MessagePath<Messages[Key]>}`;
}[keyof Messages & string];

export type TranslationKey = MessagePath<typeof en>;

/** Fills each `{{placeholder}}` from `values`. A numeric `count` selects the plural form. */
export type Translate = (key: TranslationKey, values?: Record<string, string | number>) => string;

export interface Translator {
  language: Language;
  /** A BCP 47 tag for `language`, with the phone's region when the phone uses that language. */
  languageTag: string;
  t: Translate;
}

function parseLanguage(languageTag: string): Language | undefined {
  return LANGUAGES.find((language) => languageTag.split("-")[0] === language);
}

export function createTranslator(
  preference: Language | "system",
  phoneLanguageTags: string[],
): Translator {
  const phoneLanguage = phoneLanguageTags.map(parseLanguage).find(Boolean) ?? "en";
  const language = preference === "system" ? phoneLanguage : preference;
  const i18n = new I18n({ en, es }, { locale: language });
  return {
    language,
    languageTag: phoneLanguageTags.find((tag) => parseLanguage(tag) === language) ?? language,
    t: (key, values) => i18n.t(key, values),
  };
}
