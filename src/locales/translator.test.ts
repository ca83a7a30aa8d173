import { en } from "./en";
import { es } from "./es";
import { createTranslator } from "./translator";

/** Replaces each text with its sorted placeholders. */
function extractPlaceholders(messages) {
  if (typeof messages === "string") return (messages.match(/{{\w+}}/g) ?? []).sort();
  return Object.fromEntries(
    Object.entries(messages).map(([key, value]) => [key, extractPlaceholders(value)]),
  );
}

test("English and Spanish have the same keys and placeholders", () => {
  expect(extractPlaceholders(es)).toEqual(extractPlaceholders(en));
});

test("the first supported phone language is selected", () => {
  expect(createTranslator("system", ["pt-BR", "es-MX", "en-US"]).languageTag).toBe("es-MX");
});

test("English is the fallback", () => {
  expect(createTranslator("system", ["de-DE"]).t("common.back")).toBe("Back");
});

test("the preference overrides the phone's language", () => {
  expect(createTranslator("es", ["en-US"]).t("common.back")).toBe("Atrás");
});
