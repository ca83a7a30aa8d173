import Route from "lucide-react-native/icons/route";
import { type ReactNode, useState } from "react";

import { Disc } from "@/components/Disc";
import { IconTile } from "@/components/IconTile";
import { Column } from "@/components/Layout";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { Sheet } from "@/components/Sheet";
import { listRemainingStops, type PersonDay } from "@/features/personDay/personDay";
import { useTranslation } from "@/locales/useTranslation";

export function RemainingStops({
  day,
  dayEnded,
}: {
  day: PersonDay;
  dayEnded: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const [sheetOpen, setSheetOpen] = useState(false);
  const stops = listRemainingStops(day);
  const [nextStop] = stops;
  if (!nextStop) return null;
  const title = t(dayEnded ? "personDay.stops.skipped" : "personDay.stops.pending", {
    count: stops.length,
  });

  return (
    <>
      <ListGroup>
        <ListRow
          leading={<IconTile icon={Route} tone={dayEnded ? "warning" : "neutral"} />}
          title={title}
          subtitle={dayEnded ? undefined : t("personDay.stops.next", { store: nextStop.storeName })}
          onPress={() => setSheetOpen(true)}
        />
      </ListGroup>
      {sheetOpen && (
        <Sheet title={title} onClose={() => setSheetOpen(false)}>
          <Column>
            {stops.map((stop) => (
              <ListRow
                key={stop.storeId}
                leading={<Disc content={String(stop.seq)} />}
                title={stop.storeName}
                subtitle={stop.storeAddress}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}
