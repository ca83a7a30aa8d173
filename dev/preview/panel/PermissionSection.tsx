import type { ReactNode } from "react";
import { useStore } from "zustand";

import type { PermissionStatus } from "@/device/types";

import { Choice, PanelSection } from "./PanelControls";
import { deviceState, type PermissionName } from "../device/deviceState";

const PERMISSIONS: { name: PermissionName; label: string }[] = [
  { name: "location", label: "Location" },
  { name: "backgroundLocation", label: "Background location" },
  { name: "camera", label: "Camera" },
  { name: "notifications", label: "Notifications" },
];

const STATUS_OPTIONS: { value: PermissionStatus; label: string }[] = [
  { value: "granted", label: "Granted" },
  { value: "undetermined", label: "Ask" },
  { value: "denied", label: "Denied" },
];

export function PermissionSection(): ReactNode {
  const state = useStore(deviceState);
  return (
    <PanelSection title="Permissions">
      {PERMISSIONS.map(({ name, label }) => (
        <Choice
          key={name}
          label={label}
          options={STATUS_OPTIONS}
          value={state[`${name}Permission`]}
          onChange={(status) => deviceState.setState({ [`${name}Permission`]: status })}
        />
      ))}
    </PanelSection>
  );
}
