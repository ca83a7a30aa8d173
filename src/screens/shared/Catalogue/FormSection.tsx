import type { ReactNode } from "react";

import { Card } from "@/components/Card";
import { Column } from "@/components/Layout";
import { Section } from "@/components/Section";

/** A captioned card of form fields. */
export function FormSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Section title={title}>
      <Card>
        <Column gap="lg">{children}</Column>
      </Card>
    </Section>
  );
}
