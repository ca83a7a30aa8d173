import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { IconTile } from "@/components/IconTile";
import { Column, Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import type { DayRoute } from "@/features/route/dayRoute";
import { useNoStopMessage } from "@/screens/shared/useNoStopMessage";

export function NoStopCard({ route }: { route: DayRoute }): ReactNode {
  const { icon, tone, title, message, action } = useNoStopMessage(route);
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconTile icon={icon} tone={tone} />
        <Column fill gap="xxs">
          <Text variant="subheading">{title}</Text>
          <Text variant="caption" color="textMuted">
            {message}
          </Text>
        </Column>
      </Row>
      <Button compact variant="secondary" {...action} />
    </Card>
  );
}
