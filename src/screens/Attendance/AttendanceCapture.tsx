import Hexagon from "lucide-react-native/icons/hexagon";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import type { AttendanceType } from "@/api/generated";
import { Badge } from "@/components/Badge";
import { Divider } from "@/components/Divider";
import { BackButton } from "@/components/Header";
import { Column } from "@/components/Layout";
import { MapScreen } from "@/components/MapScreen";
import { isAccurateFix } from "@/features/location/fixes";
import { useCurrentFix } from "@/features/location/useCurrentFix";
import { useCameraPermission } from "@/features/media/useCameraPermission";
import { useTodayRoute } from "@/features/route/useTodayRoute";
import { useAssignedZone } from "@/features/workerData/useWorkerData";
import { useTranslation } from "@/locales/useTranslation";
import { FixStatusRow } from "@/screens/shared/FixStatusRow";
import { OpenVisitPrompt } from "@/screens/shared/OpenVisitPrompt";
import { SPACING } from "@/theme/metrics";

import { AttendanceActions } from "./AttendanceActions";
import { AttendanceClock } from "./AttendanceClock";
import { AttendanceMap } from "./AttendanceMap";
import { SelfieRow } from "./SelfieRow";
import { ZoneStatusRow } from "./ZoneStatusRow";

export function AttendanceCapture({ type }: { type: AttendanceType }): ReactNode {
  const { t } = useTranslation();
  const zone = useAssignedZone();
  const currentFix = useCurrentFix();
  const cameraDenied = useCameraPermission().status === "denied";
  const { openVisit } = useTodayRoute();
  const [selfieUrl, setSelfieUrl] = useState<string | null>(null);
  const { fix, status } = currentFix;
  const blockingVisit = type === "clock_out" ? openVisit : undefined;

  return (
    <MapScreen
      map={<AttendanceMap zone={zone} fix={fix} />}
      controls={
        <>
          <BackButton kind="close" floating />
          <Column style={styles.zoneLabel}>
            {zone && <Badge tone="accent" icon={Hexagon} label={zone.name} />}
          </Column>
        </>
      }
      footer={
        blockingVisit ? (
          <OpenVisitPrompt
            storeId={blockingVisit.storeId}
            message={t("attendance.openVisit.message")}
          />
        ) : (
          <AttendanceActions type={type} currentFix={currentFix} selfieUrl={selfieUrl} />
        )
      }
    >
      <AttendanceClock type={type} />
      {!blockingVisit && (
        <Column>
          <FixStatusRow currentFix={currentFix} />
          {status === "ready" && isAccurateFix(fix) && <ZoneStatusRow zone={zone} fix={fix} />}
          {!cameraDenied && (
            <>
              {(status === "ready" || status === "searching") && <Divider />}
              <SelfieRow selfieUrl={selfieUrl} onChange={setSelfieUrl} />
            </>
          )}
        </Column>
      )}
    </MapScreen>
  );
}

const styles = StyleSheet.create({ zoneLabel: { flexShrink: 1, marginLeft: SPACING.md } });
