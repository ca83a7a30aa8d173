import { useMemo, useState } from "react";
import { useController } from "react-hook-form";

import { useNotice } from "@/components/Notice";
import { useDevice } from "@/device/Device";
import { roundPosition } from "@/lib/coordinates";
import type { Position } from "@/lib/geometry";
import { useTranslation } from "@/locales/useTranslation";

import {
  findPolygonProblem,
  insertVertex,
  type PolygonProblem,
  VERTEX_LIMITS,
} from "./polygonRules";
import type { ZoneForm } from "./useZoneForm";

export interface PolygonDraft {
  vertices: Position[];
  valid: boolean;
  /** Too few vertices are reported only after an attempt to save, other problems at once. */
  errorMessage: string | undefined;
  selectedIndex: number | null;
  selectVertex: (index: number | null) => void;
  addVertex: (position: Position) => void;
  moveVertex: (index: number, position: Position) => void;
  removeSelectedVertex: () => void;
  replaceVertices: (vertices: Position[]) => void;
  canUndo: boolean;
  undoEdit: () => void;
}

/** Edits the form's polygon, with an undo history. */
export function usePolygonDraft({ control, getValues }: ZoneForm): PolygonDraft {
  const { t } = useTranslation();
  const { system } = useDevice();
  const showNotice = useNotice();
  const [history, setHistory] = useState<Position[][]>([]);
  const [selectedIndex, selectVertex] = useState<number | null>(null);

  function describeProblem(problem: PolygonProblem | null): string | undefined {
    return problem ? t(`zones.problems.${problem}`, VERTEX_LIMITS) : undefined;
  }

  const { field, fieldState } = useController({
    control,
    name: "polygon",
    rules: { validate: (polygon) => describeProblem(findPolygonProblem(polygon)) },
  });
  const { value: vertices, onChange } = field;
  const problem = useMemo(() => findPolygonProblem(vertices), [vertices]);

  function replaceVertices(nextVertices: Position[]): void {
    const previousVertices = getValues("polygon");
    setHistory((entries) => [...entries, previousVertices]);
    selectVertex(null);
    onChange(nextVertices);
    system.playHaptic("selection");
  }

  function addVertex(position: Position): void {
    // Read from the form, because a position lookup calls this long after its render.
    const currentVertices = getValues("polygon");
    if (currentVertices.length < VERTEX_LIMITS.max) {
      replaceVertices(insertVertex(currentVertices, roundPosition(position)));
    } else {
      showNotice("error", t("zones.problems.tooManyPoints", VERTEX_LIMITS));
    }
  }

  return {
    vertices,
    valid: problem === null,
    errorMessage:
      fieldState.error?.message ?? describeProblem(problem === "tooFewPoints" ? null : problem),
    selectedIndex,
    selectVertex,
    addVertex,
    replaceVertices,
    moveVertex: (movedIndex, position) =>
      replaceVertices(
        vertices.map((vertex, index) => (index === movedIndex ? roundPosition(position) : vertex)),
      ),
    removeSelectedVertex: () =>
      replaceVertices(vertices.filter((_, index) => index !== selectedIndex)),
    canUndo: history.length > 0,
    undoEdit() {
      onChange(history.at(-1) ?? vertices);
      setHistory(history.slice(0, -1));
      selectVertex(null);
    },
  };
}
