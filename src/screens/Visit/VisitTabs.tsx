import Package from "lucide-react-native/icons/package";
import { type ReactNode, useMemo, useState } from "react";

import type { Product } from "@/api/generated";
import { CardList } from "@/components/CardList";
import { EmptyState } from "@/components/EmptyState";
import { NoMatchesState } from "@/components/NoMatchesState";
import { SearchField } from "@/components/SearchField";
import { SegmentedControl } from "@/components/SegmentedControl";
import { filterProducts } from "@/features/answers/productSearch";
import { useSession } from "@/features/session/useSession";
import type { VisitTask } from "@/features/visits/visitTasks";
import { useCatalogue } from "@/features/workerData/useWorkerData";
import { useTranslation } from "@/locales/useTranslation";

import { ProductRow } from "./ProductRow";
import { TASK_ICONS, TaskRow } from "./TaskRow";

const TABS = ["form", "survey", "product"] as const;
const TAB_ICONS = { ...TASK_ICONS, product: Package };

interface Props {
  tasks: VisitTask[];
  header: ReactNode;
  footer: ReactNode;
}

/** The visit's scrolling body: its metric forms, its surveys or the products. */
export function VisitTabs({ tasks, header, footer }: Props): ReactNode {
  const { t } = useTranslation();
  const { sync } = useSession();
  const products = useCatalogue("products");
  const [tab, setTab] = useState<(typeof TABS)[number]>("form");
  const [query, setQuery] = useState("");
  const activeProducts = useMemo(() => products.filter((product) => product.active), [products]);
  const matchingProducts = useMemo(
    () => filterProducts(activeProducts, query),
    [activeProducts, query],
  );
  const searchable = tab === "product" && activeProducts.length > 0;
  // With the keyboard open, the header would leave no room for the results.
  const searching = searchable && query !== "";

  return (
    <CardList<VisitTask | Product>
      items={tab === "product" ? matchingProducts : tasks.filter((task) => task.kind === tab)}
      getKey={(item) => item.id}
      renderRow={(item) =>
        "sku" in item ? <ProductRow product={item} /> : <TaskRow task={item} />
      }
      header={
        <>
          {!searching && header}
          <SegmentedControl
            segments={TABS.map((value) => ({ value, label: t(`visit.${value}.tab`) }))}
            value={tab}
            onChange={setTab}
          />
          {searchable && (
            <SearchField
              value={query}
              onChangeText={setQuery}
              placeholder={t("answers.searchProducts")}
            />
          )}
        </>
      }
      empty={
        searching ? (
          <NoMatchesState />
        ) : (
          <EmptyState
            icon={TAB_ICONS[tab]}
            tone="neutral"
            title={t(`visit.${tab}.emptyTitle`)}
            message={t(`visit.${tab}.emptyMessage`)}
          />
        )
      }
      footer={tab !== "product" && footer}
      onRefresh={() => sync.syncNow()}
    />
  );
}
