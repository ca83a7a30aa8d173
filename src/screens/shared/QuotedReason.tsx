import type { ReactNode } from "react";

import { Text } from "@/components/Text";

/** A reason in its author's own words, never truncated. */
export function QuotedReason({ reason }: { reason: string | null | undefined }): ReactNode {
  if (!reason) return null;
  return <Text variant="caption" color="textSecondary">{`“${reason}”`}</Text>;
}
