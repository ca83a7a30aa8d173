import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";

import { Card } from "./Card";
import { IconTile } from "./IconTile";
import { Text } from "./Text";

interface Props {
  icon: LucideIcon;
  heading: string;
  summary: string;
}

/** Opens an explanatory screen with its main point. */
export function IntroCard({ icon, heading, summary }: Props): ReactNode {
  return (
    <Card variant="inverse">
      <IconTile icon={icon} tone="accent" />
      <Text role="heading" variant="heading" color="onInverse">
        {heading}
      </Text>
      <Text color="onInverseMuted">{summary}</Text>
    </Card>
  );
}
