import { format } from "date-fns/format";
import BatteryFull from "lucide-react-native/icons/battery-full";
import Navigation from "lucide-react-native/icons/navigation";
import Plane from "lucide-react-native/icons/plane";
import Signal from "lucide-react-native/icons/signal";
import Wifi from "lucide-react-native/icons/wifi";
import type { ReactNode } from "react";
import { useStore } from "zustand";

import { Icon } from "@/components/Icon";
import { useCurrentTime } from "@/device/useCurrentTime";

import styles from "./system.module.css";
import { deviceState } from "../device/deviceState";

export function StatusBar(): ReactNode {
  const { airplaneMode, backgroundUpdatesRunning } = useStore(deviceState);
  // The style sheet draws `data-time`, so that a test's text query never matches the clock.
  return (
    <div aria-hidden className={styles.statusBar} data-time={format(useCurrentTime(), "HH:mm")}>
      {backgroundUpdatesRunning && <Icon icon={Navigation} size={13} color="accent" />}
      <Icon icon={airplaneMode ? Plane : Signal} size={16} />
      {!airplaneMode && <Icon icon={Wifi} size={16} />}
      <Icon icon={BatteryFull} size={22} />
    </div>
  );
}
