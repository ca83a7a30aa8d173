import { useFonts } from "expo-font";
import { type ReactNode, useState } from "react";
import { useColorScheme } from "react-native";

import { FONT_ASSETS } from "@/theme/typography";

import type { PreviewControls } from "../controls";
import { useThemeVariables } from "../useThemeVariables";
import { AccountSection } from "./AccountSection";
import { LocationSection } from "./LocationSection";
import styles from "./panel.module.css";
import { PermissionSection } from "./PermissionSection";
import { PhoneSection } from "./PhoneSection";

/** The app in an iframe, so that it measures a phone-sized window, beside the control panel. */
export function DesktopPage(): ReactNode {
  const [controls, setControls] = useState<PreviewControls>();
  const [restartCount, setRestartCount] = useState(0);
  useFonts(FONT_ASSETS);
  useThemeVariables(useColorScheme() === "dark" ? "dark" : "light");

  return (
    <main className={styles.page}>
      <iframe
        key={restartCount}
        title="Phone"
        src="/"
        className={styles.phone}
        onLoad={(event) => setControls(event.currentTarget.contentWindow?.previewControls)}
      />
      <aside className={styles.panel}>
        <header>
          <h1>Vereda preview</h1>
          <p>The real app, on a simulated phone with a schematic map.</p>
        </header>
        {controls && (
          <>
            <AccountSection controls={controls} />
            <LocationSection controls={controls} />
            <PermissionSection />
            <PhoneSection controls={controls} onRestart={() => setRestartCount(restartCount + 1)} />
          </>
        )}
      </aside>
    </main>
  );
}
