import type { ReactNode } from "react";

import { FieldError } from "./FieldError";
import { Text } from "./Text";

/** The text under a field: its error if it has one, otherwise its hint. */
export function FieldMessage({ hint, error }: { hint?: string; error?: string }): ReactNode {
  if (error) return <FieldError message={error} />;
  if (!hint) return null;
  return (
    <Text variant="caption" color="textMuted">
      {hint}
    </Text>
  );
}
