import CloudOff from "lucide-react-native/icons/cloud-off";
import Radio from "lucide-react-native/icons/radio";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import type { ReactNode } from "react";

import { Badge } from "@/components/Badge";
import { useLiveMode } from "@/features/live/useLiveUpdates";
import { useTranslation } from "@/locales/useTranslation";

const APPEARANCES = {
  connecting: { icon: Radio, tone: "neutral" },
  live: { icon: Radio, tone: "success" },
  polling: { icon: RefreshCw, tone: "warning" },
  stale: { icon: CloudOff, tone: "neutral" },
} as const;

/** Says how the screen's data is kept current. `error` is that of its latest fetch. */
export function LiveModeBadge({ error }: { error: Error | null }): ReactNode {
  const { t } = useTranslation();
  const liveMode = useLiveMode();
  const mode = error ? "stale" : liveMode;
  return <Badge label={t(`team.mode.${mode}`)} {...APPEARANCES[mode]} />;
}
