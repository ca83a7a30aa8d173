import type { ReactNode } from "react";
import { useStore } from "zustand";

import type { PreviewControls } from "../controls";
import { ActionButtons, FlagSwitches, PanelSection } from "./PanelControls";
import { deviceState } from "../device/deviceState";

interface Props {
  controls: PreviewControls;
  onRestart: () => void;
}

/** Taps the notification that the server would have sent for the newest geofence breach. */
async function tapLatestAlert(controls: PreviewControls): Promise<void> {
  const breaches = await controls.getSession()?.api.listBreaches({ query: { limit: 1 } });
  const breach = breaches?.data.items[0];
  if (!breach) throw new Error("Sign in as a supervisor whose team has a geofence alert.");
  controls.tapNotification({ breachId: breach.id, userId: breach.userId, date: breach.date });
}

export function PhoneSection({ controls, onRestart }: Props): ReactNode {
  const { externalAppNote } = useStore(deviceState);
  return (
    <PanelSection title="Phone">
      <FlagSwitches
        flags={{ "Airplane mode": "airplaneMode", "App in foreground": "inForeground" }}
      />
      <ActionButtons
        actions={{
          "Restart app": onRestart,
          "Android back": controls.pressBackButton,
          "Tap latest alert": () => tapLatestAlert(controls),
        }}
      />
      {externalAppNote && <p role="status">{externalAppNote}.</p>}
    </PanelSection>
  );
}
