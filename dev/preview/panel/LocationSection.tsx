import type { ReactNode } from "react";
import { useStore } from "zustand";

import type { UserSession } from "@/features/session/UserSession";
import type { Position } from "@/lib/geometry";

import type { PreviewControls } from "../controls";
import { ActionButtons, Choice, FlagSwitches, PanelSection } from "./PanelControls";
import {
  getNextStorePosition,
  getPositionFarFromStore,
  getPositionOutsideZone,
} from "./positionPresets";
import { deviceState } from "../device/deviceState";

const ACCURACY_OPTIONS = [
  { value: 10, label: "10 m" },
  { value: 80, label: "80 m" },
  { value: 250, label: "250 m" },
  { value: null, label: "Unknown" },
];

export function LocationSection({ controls }: { controls: PreviewControls }): ReactNode {
  const { position, accuracyM } = useStore(deviceState);

  function movePhone(getPosition: (session: UserSession) => Position): void {
    const session = controls.getSession();
    if (!session) throw new Error("Sign in as a worker first.");
    deviceState.setState({ position: getPosition(session) });
  }

  return (
    <PanelSection title="Position">
      <output>
        {position.lat.toFixed(5)}, {position.lng.toFixed(5)}
      </output>
      <ActionButtons
        actions={{
          "At the next store": () => movePhone(getNextStorePosition),
          "400 m away": () => movePhone(getPositionFarFromStore),
          "Outside the zone": () => movePhone(getPositionOutsideZone),
        }}
      />
      <Choice
        label="Accuracy"
        options={ACCURACY_OPTIONS}
        value={accuracyM}
        onChange={(value) => deviceState.setState({ accuracyM: value })}
      />
      <FlagSwitches
        flags={{
          "Location services": "locationServicesEnabled",
          "GPS signal": "gpsSignalAvailable",
          "Precise location": "locationPrecise",
          "Mocked position": "locationMocked",
        }}
      />
    </PanelSection>
  );
}
