import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";

import { Card } from "@/components/Card";
import { StackHeader } from "@/components/Header";
import { IconTile } from "@/components/IconTile";
import { Column, Row } from "@/components/Layout";
import { Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import { Text } from "@/components/Text";

interface Props {
  title: string;
  icon: LucideIcon;
  heading: string;
  message: string;
  footer: ReactNode;
  children: ReactNode;
}

/** The frame of a password form: an explanation, the fields, and the action above the keyboard. */
export function PasswordLayout({
  title,
  icon,
  heading,
  message,
  footer,
  children,
}: Props): ReactNode {
  return (
    <Screen header={<StackHeader title={title} />} footer={footer}>
      <ScrollContent>
        <Column gap="lg">
          <Card>
            <Row gap="md" align="flex-start">
              <IconTile icon={icon} tone="accent" />
              <Column accessible fill gap="xxs">
                <Text variant="bodyStrong">{heading}</Text>
                <Text variant="caption" color="textSecondary">
                  {message}
                </Text>
              </Column>
            </Row>
          </Card>
          {children}
        </Column>
      </ScrollContent>
    </Screen>
  );
}
