import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { FormField } from "@/api/generated";
import { Column } from "@/components/Layout";
import { Text } from "@/components/Text";
import { describeField } from "@/features/answers/fieldTexts";
import { useFormatter } from "@/features/session/useSession";
import { useTranslation } from "@/locales/useTranslation";
import { SPACING } from "@/theme/metrics";

import { useFieldList } from "./useAnswerInput";

export function FieldLabel({ field }: { field: FormField }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isQuestion = useFieldList().layout === "question";
  return (
    <Column gap={isQuestion ? "sm" : "xxs"} style={isQuestion && styles.question}>
      <Text role="heading" variant={isQuestion ? "heading" : "bodyStrong"}>
        {field.label}
      </Text>
      <Text variant="caption" color="textMuted">
        {describeField(field, t, formatter)}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ question: { paddingBottom: SPACING.md } });
