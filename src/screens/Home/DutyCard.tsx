import LocateFixed from "lucide-react-native/icons/locate-fixed";
import LocateOff from "lucide-react-native/icons/locate-off";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { Column, Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import { useCurrentTime } from "@/device/useCurrentTime";
import type { Duty, Shift } from "@/features/attendance/duty";
import { useLocationPermissions } from "@/features/location/useLocationPermissions";
import { useFormatter, useProfile } from "@/features/session/useSession";
import { useTrackingMode } from "@/features/tracking/useTrackingMode";
import { useTranslation } from "@/locales/useTranslation";
import { openAttendance } from "@/screens/shared/links";
import { applyOpacity } from "@/theme/colors";
import { RADIUS, SPACING } from "@/theme/metrics";
import { createStyleHook } from "@/theme/useTheme";

function StatusLine({ onDuty = false, detail }: { onDuty?: boolean; detail: string }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Row accessible wrap style={styles.statusLine}>
      <View style={[styles.halo, onDuty && styles.liveHalo]}>
        <View style={[styles.dot, onDuty && styles.liveDot]} />
      </View>
      <Text variant="bodyStrong" color="onInverse">
        {t(onDuty ? "home.duty.onDuty" : "home.duty.offDuty")}
      </Text>
      <Text color="onInverseMuted">{detail}</Text>
    </Row>
  );
}

function KeyFigure({ value, children }: { value: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Row wrap gap="sm">
      <Text variant="keyFigure" color="onInverse" style={styles.keyFigure}>
        {value}
      </Text>
      {children}
    </Row>
  );
}

function OffDutySummary(): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { workdayStart } = useProfile().organisation;
  const { problem } = useLocationPermissions();
  return (
    <>
      <StatusLine detail={t("home.duty.startTime", { time: workdayStart })} />
      <KeyFigure value={formatTime(useCurrentTime())}>
        <Button
          fill
          variant="inversePrimary"
          label={t("attendance.clock_in.action")}
          disabled={problem !== null}
          onPress={openAttendance}
        />
      </KeyFigure>
    </>
  );
}

function OnDutySummary({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatTime } = useFormatter();
  return (
    <>
      <StatusLine onDuty detail={t("home.duty.since", { time: formatTime(shift.startMs) })} />
      <KeyFigure value={formatDuration(useCurrentTime() - shift.startMs)}>
        <Button
          fill
          compact
          variant="inverseSecondary"
          label={t("attendance.clock_out.action")}
          onPress={openAttendance}
        />
      </KeyFigure>
    </>
  );
}

function FinishedSummary({ shift: { startMs, endMs } }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatTimeRange } = useFormatter();
  return (
    <>
      <StatusLine detail={t("home.duty.finished")} />
      <KeyFigure value={formatDuration(endMs - startMs)}>
        <Text tabular color="onInverseMuted">
          {formatTimeRange(startMs, endMs)}
        </Text>
      </KeyFigure>
    </>
  );
}

export function DutyCard({ duty }: { duty: Duty }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const mode = useTrackingMode() ?? "stopped";
  return (
    <Card variant="inverse" style={styles.card}>
      {duty.status === "off_duty" && <OffDutySummary />}
      {duty.status === "on_duty" && <OnDutySummary shift={duty.shift} />}
      {duty.status === "finished" && <FinishedSummary shift={duty.shift} />}
      <Row gap="sm">
        <Icon
          icon={mode === "stopped" ? LocateOff : LocateFixed}
          size={15}
          color="onInverseMuted"
        />
        <Column fill>
          <Text variant="caption" color="onInverseMuted">
            {t(`tracking.sharing.${mode}`)}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { padding: SPACING.xl },
  statusLine: { columnGap: 6, marginLeft: -SPACING.xxs },
  // Takes all the spare width beside the button, which widens only when it wraps onto its own line.
  keyFigure: { flexGrow: 1000 },
  halo: {
    padding: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceInverseRaised,
  },
  liveHalo: { backgroundColor: applyOpacity(colors.liveIndicator, 0.22) },
  dot: { width: 9, height: 9, borderRadius: RADIUS.pill, backgroundColor: colors.onInverseMuted },
  liveDot: { backgroundColor: colors.liveIndicator },
}));
