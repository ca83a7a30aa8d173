import { type ReactNode, useState } from "react";

import { Button } from "@/components/Button";
import { Sheet } from "@/components/Sheet";
import { TextField } from "@/components/TextField";
import { parseVertexList, VERTEX_LIMITS } from "@/features/zoneEditor/polygonRules";
import type { Position } from "@/lib/geometry";
import { useTranslation } from "@/locales/useTranslation";

interface Props {
  /** The component stays mounted while closed, so that a stray swipe loses no typed text. */
  open: boolean;
  initialText: string;
  onApply: (vertices: Position[]) => void;
  onClose: () => void;
}

/** Edits the outline as text: for pasted coordinates, a screen reader, or a phone without a map. */
export function CoordinatesSheet({ open, initialText, onApply, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const [errorMessage, setErrorMessage] = useState<string>();

  function applyText(): void {
    const result = parseVertexList(text);
    if ("invalidLineNumber" in result) {
      setErrorMessage(t("zones.coordinates.invalidLine", { number: result.invalidLineNumber }));
    } else if (result.vertices.length > VERTEX_LIMITS.max) {
      setErrorMessage(t("zones.problems.tooManyPoints", VERTEX_LIMITS));
    } else {
      setErrorMessage(undefined);
      onClose();
      onApply(result.vertices);
    }
  }

  if (!open) return null;
  return (
    <Sheet title={t("zones.coordinates.title")} onClose={onClose}>
      <TextField
        label={t("zones.coordinates.label")}
        hint={t("zones.coordinates.hint")}
        error={errorMessage}
        value={text}
        onChangeText={setText}
        multiline
        numberOfLines={6}
        scrollEnabled
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button label={t("zones.coordinates.apply")} onPress={applyText} />
    </Sheet>
  );
}
