import { createContext } from "react";

import { useRequiredContext } from "@/lib/useRequiredContext";

import type { Translator } from "./translator";

export const TranslatorContext = createContext<Translator | null>(null);

export function useTranslation(): Translator {
  return useRequiredContext(TranslatorContext, "TranslatorContext");
}
