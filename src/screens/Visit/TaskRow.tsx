import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import type { ReactNode } from "react";

import { Badge } from "@/components/Badge";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { computeProgress } from "@/features/answers/draftValues";
import { useFormatter } from "@/features/session/useSession";
import type { VisitTask } from "@/features/visits/visitTasks";
import type { Formatter } from "@/locales/formatter";
import type { Translate } from "@/locales/translator";
import { useTranslation } from "@/locales/useTranslation";
import type { Tone } from "@/theme/colors";

export const TASK_ICONS = { form: ClipboardList, survey: MessageSquareText };

function describeTask(task: VisitTask, t: Translate, { formatTime }: Formatter): string {
  const { submission, draft, hasUnsavedChanges } = task;
  if (hasUnsavedChanges) {
    const progress = computeProgress(draft.fields, draft.values);
    return submission ? t("visit.task.unsavedChanges") : t("visit.task.draft", { ...progress });
  }
  if (!submission) return t("visit.task.questions", { count: draft.fields.length });

  const savedText = t("visit.task.saved", { time: formatTime(submission.createdAt) });
  const count = draft.photoUrls.length;
  return count > 0 ? `${savedText} · ${t("visit.task.photos", { count })}` : savedText;
}

function getTaskBadge(task: VisitTask, t: Translate): { label: string; tone: Tone } | null {
  if (!task.submission) {
    return task.required ? { label: t("common.required"), tone: "warning" } : null;
  }
  return task.hasUnsavedChanges
    ? { label: t("visit.task.edited"), tone: "warning" }
    : { label: t("visit.task.done"), tone: "success" };
}

export function TaskRow({ task }: { task: VisitTask }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const badge = getTaskBadge(task, t);
  const done = task.submission !== undefined && !task.hasUnsavedChanges;
  return (
    <ListRow
      leading={<IconTile icon={done ? Check : TASK_ICONS[task.kind]} tone={badge?.tone} />}
      title={task.title}
      subtitle={describeTask(task, t, formatter)}
      trailing={badge && <Badge {...badge} />}
      onPress={() => router.navigate(`/visit/${task.draft.visitId}/${task.kind}/${task.id}`)}
    />
  );
}
