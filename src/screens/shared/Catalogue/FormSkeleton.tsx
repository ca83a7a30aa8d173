import type { ReactNode } from "react";

import { Column } from "@/components/Layout";
import { SkeletonBlock } from "@/components/Skeleton";
import { useTranslation } from "@/locales/useTranslation";
import { RADIUS } from "@/theme/metrics";

const FIELD_COUNT = 4;

export function FormSkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t("common.loading")} gap="xl">
      {Array.from({ length: FIELD_COUNT }, (_, index) => (
        <Column key={index} gap="sm">
          <SkeletonBlock width="30%" height={12} />
          <SkeletonBlock height={48} radius={RADIUS.input} />
        </Column>
      ))}
    </Column>
  );
}
