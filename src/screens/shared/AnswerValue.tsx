import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";

import type { Answer } from "@/api/generated";
import { Icon } from "@/components/Icon";
import { Column, Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import { useFormatter } from "@/features/session/useSession";
import { useTranslation } from "@/locales/useTranslation";

/** An answer is evidence, so it keeps the decimals that were typed. */
const MAX_FRACTION_DIGITS = 15;

export function AnswerValue({ answer }: { answer: Answer }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();

  if (Array.isArray(answer)) {
    return answer.map((option) => (
      <Row key={option} gap="sm">
        <Icon icon={Check} size={16} color="success" strokeWidth={2.6} />
        <Column fill>
          <Text variant="bodyStrong">{option}</Text>
        </Column>
      </Row>
    ));
  }

  switch (typeof answer) {
    case "number":
      return (
        <Text variant="bodyStrong" tabular>
          {formatNumber(answer, MAX_FRACTION_DIGITS)}
        </Text>
      );
    case "boolean":
      return <Text variant="bodyStrong">{t(answer ? "answers.yes" : "answers.no")}</Text>;
    case "string":
      return (
        <Text variant="bodyStrong" selectable>
          {answer}
        </Text>
      );
    default:
      return <Text color="textMuted">{t("visitDetail.notAnswered")}</Text>;
  }
}
