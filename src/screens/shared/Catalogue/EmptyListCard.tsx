import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";

import { Card } from "@/components/Card";
import { IconTile } from "@/components/IconTile";
import { Column, Row } from "@/components/Layout";
import { Text } from "@/components/Text";

/** Stands in for an editor's list until it has a row. */
export function EmptyListCard({ icon, message }: { icon: LucideIcon; message: string }): ReactNode {
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={icon} tone="accent" />
        <Column fill>
          <Text color="textSecondary">{message}</Text>
        </Column>
      </Row>
    </Card>
  );
}
