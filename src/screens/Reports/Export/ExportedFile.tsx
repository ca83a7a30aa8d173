import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import Share from "lucide-react-native/icons/share";
import { type ReactNode, useEffect, useEffectEvent } from "react";

import { Button } from "@/components/Button";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { useDevice } from "@/device/Device";
import type { LocalFile } from "@/device/types";
import { useAsyncAction } from "@/features/queries/useAsyncAction";
import { useCountFormatter } from "@/features/reports/figures";
import { useTranslation } from "@/locales/useTranslation";
import { ErrorBanner } from "@/screens/shared/ErrorBanner";

interface Props {
  file: LocalFile;
  rowCount: number;
}

/** Opens the share sheet when it appears, and again on request. */
export function ExportedFile({ file, rowCount }: Props): ReactNode {
  const { t } = useTranslation();
  const formatCount = useCountFormatter();
  const { system } = useDevice();
  const sharing = useAsyncAction(() => system.shareFile(file));

  const handleMount = useEffectEvent(() => {
    system.playHaptic("success");
    if (system.isInForeground()) void sharing.run();
  });
  useEffect(() => handleMount(), []);

  return (
    <>
      <ListRow
        leading={<IconTile icon={FileSpreadsheet} tone="success" />}
        title={file.name}
        subtitle={formatCount("reportExport.rowCount", rowCount)}
      />
      <ErrorBanner error={sharing.error} title={t("reportExport.shareFailed")} />
      <Button icon={Share} label={t("reportExport.share")} onPress={sharing.run} />
    </>
  );
}
