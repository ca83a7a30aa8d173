import { type ReactElement, type ReactNode, useState } from "react";

import { Button } from "@/components/Button";
import { useTranslation } from "@/locales/useTranslation";

const INITIAL_ROW_COUNT = 8;
const ROW_COUNT_STEP = 25;

interface Props<Item> {
  items: Item[];
  renderRow: (item: Item) => ReactElement;
}

/** Reveals rows in steps, because a field can have hundreds of options or products. */
export function ExpandableList<Item>({ items, renderRow }: Props<Item>): ReactNode {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  return (
    <>
      {items.slice(0, rowCount).map(renderRow)}
      {items.length > rowCount && (
        <Button
          compact
          variant="link"
          label={t("reports.results.showMore", { number: items.length - rowCount })}
          onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
        />
      )}
    </>
  );
}
