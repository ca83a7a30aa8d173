import type { PropsWithChildren, ReactNode } from "react";
import { useStore } from "zustand";

import { useTheme } from "@/theme/useTheme";

import { useThemeVariables } from "../useThemeVariables";
import { overlayState } from "./overlayState";
import { StatusBar } from "./StatusBar";
import styles from "./system.module.css";
import { SystemDialog } from "./SystemDialog";

/** Draws what the operating system would draw over the app. */
export function SystemOverlay({ children }: PropsWithChildren): ReactNode {
  const { confirmation, toast } = useStore(overlayState);
  useThemeVariables(useTheme().scheme);
  return (
    <>
      {children}
      <StatusBar />
      <div className={styles.homeIndicator} />
      {toast && <div className={styles.toast}>{toast}</div>}
      {confirmation && (
        <SystemDialog {...confirmation}>
          <p>{confirmation.message}</p>
        </SystemDialog>
      )}
    </>
  );
}
