import type { ReactNode } from "react";

import type { AnswerItem, FieldType } from "@/api/generated";
import { ListRow } from "@/components/ListRow";
import { Text } from "@/components/Text";
import { useFormatter } from "@/features/session/useSession";
import { joinDetails } from "@/lib/text";
import { AnswerValue } from "@/screens/shared/AnswerValue";
import { openVisitDetail } from "@/screens/shared/links";
import { PhotoGrid } from "@/screens/shared/PhotoGrid";

const PREVIEW_LINE_COUNT = 3;

interface Props {
  answer: AnswerItem;
  valueType: FieldType;
  /** For a row outside a dated section: shows the date instead of the time, and truncates text. */
  preview?: boolean;
}

export function AnswerRow({ answer, valueType, preview }: Props): ReactNode {
  const { formatDate, formatTime } = useFormatter();
  const { value, storeName, userName, date, createdAt, visitId } = answer;
  const rowProps = {
    title: storeName,
    subtitle: joinDetails([
      userName,
      preview ? formatDate(date, "shortDate") : formatTime(createdAt),
    ]),
    onPress: () => openVisitDetail(visitId),
  };

  if (valueType === "photo" && Array.isArray(value)) {
    return (
      <>
        <ListRow {...rowProps} />
        <PhotoGrid title={storeName} photoUrls={value} />
      </>
    );
  }

  if (typeof value === "string" || Array.isArray(value)) {
    const text = Array.isArray(value) ? value.join(", ") : value;
    const lineCount = preview ? PREVIEW_LINE_COUNT : undefined;
    return <ListRow {...rowProps} footer={<Text numberOfLines={lineCount}>{text}</Text>} />;
  }

  return <ListRow {...rowProps} trailing={<AnswerValue answer={value} />} />;
}
