import { useState } from "react";
import { useWatch } from "react-hook-form";

import { formatCoordinates, parseCoordinates, roundPosition } from "@/lib/coordinates";
import type { Position } from "@/lib/geometry";

import type { StoreForm } from "./useStoreForm";

export interface StorePin {
  position: Position | null;
  /** The geocoder's name for `position`, until the pin is moved. */
  matchLabel: string | undefined;
  /** Increments whenever the map should frame the pin again. */
  focusCount: number;
  /** For a tap or a drag, after which the map keeps the user's zoom. */
  movePin: (position: Position) => void;
  /** For a position that may be outside the visible region. */
  placePin: (place: Position & { label?: string }) => void;
  focusPin: () => void;
}

export function useStorePin({ control, setValue }: StoreForm): StorePin {
  const coordinates = useWatch({ control, name: "coordinates" });
  const [focusCount, setFocusCount] = useState(0);
  const [match, setMatch] = useState<{ coordinates: string; label?: string }>();

  function movePin(position: Position): void {
    setValue("coordinates", formatPin(position), { shouldDirty: true, shouldValidate: true });
  }

  function focusPin(): void {
    setFocusCount((count) => count + 1);
  }

  return {
    position: parseCoordinates(coordinates),
    matchLabel: match?.coordinates === coordinates ? match.label : undefined,
    focusCount,
    movePin,
    focusPin,
    placePin(place) {
      movePin(place);
      setMatch({ coordinates: formatPin(place), label: place.label });
      focusPin();
    },
  };
}

function formatPin(position: Position): string {
  return formatCoordinates(roundPosition(position));
}
