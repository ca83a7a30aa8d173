import CircleCheck from "lucide-react-native/icons/circle-check";
import { type ReactNode, useState } from "react";

import { EmptyState } from "@/components/EmptyState";
import { navigateBack, StackHeader } from "@/components/Header";
import { Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import { getNextAttendanceType } from "@/features/attendance/duty";
import { useDuty } from "@/features/attendance/useDuty";
import { useTranslation } from "@/locales/useTranslation";

import { AttendanceCapture } from "./AttendanceCapture";

export function AttendanceScreen(): ReactNode {
  const { t } = useTranslation();
  const duty = useDuty();
  // Fixed on opening, so that a saved clock-in never turns the button into Clock out.
  const [type] = useState(() => getNextAttendanceType(duty));

  if (type) return <AttendanceCapture type={type} />;
  return (
    <Screen header={<StackHeader title={t("attendance.title")} />}>
      <ScrollContent>
        <EmptyState
          icon={CircleCheck}
          tone="success"
          title={t("attendance.clock_in.refused")}
          message={t("attendance.finishedMessage")}
          action={{ label: t("common.done"), onPress: navigateBack }}
        />
      </ScrollContent>
    </Screen>
  );
}
