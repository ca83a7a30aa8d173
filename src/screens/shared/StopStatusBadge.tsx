import type { LucideIcon } from "lucide-react-native";
import Check from "lucide-react-native/icons/check";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";

import type { RouteStop, StopStatus } from "@/api/generated";
import { Badge } from "@/components/Badge";
import { useTranslation } from "@/locales/useTranslation";
import type { Tone } from "@/theme/colors";

const TONES: Record<StopStatus, Tone> = {
  pending: "neutral",
  in_progress: "accent",
  visited: "success",
  skipped: "warning",
};
const ICONS: Partial<Record<StopStatus, LucideIcon>> = { visited: Check, skipped: X };

/** `highlighted` marks the pending stop that the worker goes to next. */
function getStopTone(status: StopStatus, highlighted: boolean): Tone {
  return highlighted ? "accent" : TONES[status];
}

/** Returns the props of a stop's `Disc` or `MapPin`. */
export function getStopSymbol(
  { status, seq }: Pick<RouteStop, "status" | "seq">,
  highlighted = false,
): { content: string | LucideIcon; tone: Tone } {
  return { content: ICONS[status] ?? String(seq), tone: getStopTone(status, highlighted) };
}

interface Props {
  status: StopStatus;
  highlighted?: boolean;
}

export function StopStatusBadge({ status, highlighted = false }: Props): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`route.status.${status}`)} tone={getStopTone(status, highlighted)} />;
}
