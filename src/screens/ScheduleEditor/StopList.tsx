import Plus from "lucide-react-native/icons/plus";
import { type ReactNode, useState } from "react";

import type { Zone } from "@/api/generated";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { ReorderableList } from "@/components/ReorderableList/ReorderableList";
import { describeError } from "@/features/errors/errorMessages";
import type { ScheduleControllers } from "@/features/scheduleEditor/useScheduleForm";
import { type Stop, useStops } from "@/features/scheduleEditor/useStops";
import { useTranslation } from "@/locales/useTranslation";
import { MultiItemPickerSheet } from "@/screens/shared/Pickers/MultiItemPickerSheet";

import { ShorterOrderCard } from "./ShorterOrderCard";
import { StopListHeading } from "./StopListHeading";
import { StopRow } from "./StopRow";

interface Props {
  controller: ScheduleControllers["storeIds"];
  zone: Zone | undefined;
  header: ReactNode;
  footer: ReactNode;
}

export function StopList({ controller, zone, header, footer }: Props): ReactNode {
  const { t } = useTranslation();
  const { value: storeIds, onChange: setStoreIds } = controller.field;
  const { stops, storesQuery } = useStops(storeIds, zone);
  const [pickerOpen, setPickerOpen] = useState(false);
  const outsideCount = stops.filter((stop) => stop.outsideZone).length;

  function getStopName({ store }: Stop): string {
    return store?.name ?? t(storesQuery.isError ? "schedules.stops.notLoaded" : "common.loading");
  }

  const listHeader = (
    <>
      {header}
      {storesQuery.isLoadingError && (
        <Banner
          tone="warning"
          action={{ label: t("common.retry"), onPress: storesQuery.refetch }}
          {...describeError(storesQuery.error, t("schedules.stops.loadFailed"), t)}
        />
      )}
      {zone && outsideCount > 0 && (
        <Banner
          tone="warning"
          title={t("schedules.outsideZone.title", { count: outsideCount, zone: zone.name })}
          message={t("schedules.outsideZone.message")}
        />
      )}
      <ShorterOrderCard storeIds={storeIds} onApply={setStoreIds} />
      <StopListHeading controller={controller} />
    </>
  );

  return (
    <>
      <ReorderableList
        items={stops}
        getKey={(stop) => stop.storeId}
        getName={getStopName}
        renderRow={(stop, index) => <StopRow stop={stop} name={getStopName(stop)} index={index} />}
        onReorder={(reorderedStops) => setStoreIds(reorderedStops.map((stop) => stop.storeId))}
        onRemove={(stop) => setStoreIds(storeIds.filter((id) => id !== stop.storeId))}
        header={listHeader}
        footer={
          <>
            <Button
              variant="secondary"
              icon={Plus}
              label={t("schedules.stops.add")}
              onPress={() => setPickerOpen(true)}
            />
            {footer}
          </>
        }
      />
      {pickerOpen && (
        <MultiItemPickerSheet
          catalogue="stores"
          title={t("schedules.stops.add")}
          values={storeIds}
          zone={zone}
          onChange={setStoreIds}
          onClose={() => setPickerOpen(false)}
        />
      )}
    </>
  );
}
