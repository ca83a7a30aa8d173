import { router } from "expo-router";
import StoreIcon from "lucide-react-native/icons/store";
import { memo, type ReactNode } from "react";
import { Keyboard, StyleSheet } from "react-native";

import type { Store } from "@/api/generated";
import { Badge } from "@/components/Badge";
import { IconTile } from "@/components/IconTile";
import { Row } from "@/components/Layout";
import { ListRow } from "@/components/ListRow";
import { Text } from "@/components/Text";
import { useNarrowLayout } from "@/components/useNarrowLayout";
import type { StoreDay } from "@/features/route/storeDay";
import { useFormatter } from "@/features/session/useSession";
import { computeDistanceM, type Position } from "@/lib/geometry";
import { foldText } from "@/lib/text";
import { useTranslation } from "@/locales/useTranslation";
import { StopStatusBadge } from "@/screens/shared/StopStatusBadge";

interface Props extends Pick<StoreDay, "seq" | "status"> {
  store: Store;
  origin: Position | null;
}

/** One line, in which a long address is truncated and the distance never is. */
function LocationLine({ store, origin }: Pick<Props, "store" | "origin">): ReactNode {
  const { formatDistance } = useFormatter();
  const address = store.address || store.city;
  return (
    <Row>
      <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.address}>
        {address}
      </Text>
      {origin && (
        <Text variant="caption" color="textMuted" style={styles.distance}>
          {address && " · "}
          {formatDistance(computeDistanceM(origin, store))}
        </Text>
      )}
    </Row>
  );
}

export const StoreRow = memo(function StoreRow({ store, origin, seq, status }: Props): ReactNode {
  const { t } = useTranslation();
  const narrow = useNarrowLayout();
  // Many chains name a store only after its neighbourhood.
  const nameIncludesChain = foldText(store.name).includes(foldText(store.chain));

  function renderBadge(): ReactNode {
    if (status !== "pending") return <StopStatusBadge status={status} />;
    return seq !== null && <Badge tone="accent" label={t("stores.stop", { number: seq })} />;
  }

  function openStore(): void {
    Keyboard.dismiss();
    router.navigate(`/store/${store.id}`);
  }

  return (
    <ListRow
      leading={!narrow && <IconTile icon={StoreIcon} />}
      title={store.name}
      subtitle={nameIncludesChain ? undefined : store.chain}
      footer={<LocationLine store={store} origin={origin} />}
      trailing={renderBadge()}
      onPress={openStore}
    />
  );
});

const styles = StyleSheet.create({ address: { flexShrink: 1 }, distance: { flexShrink: 0 } });
