import type { ReactNode } from "react";
import { useForm } from "react-hook-form";

import type { Store } from "@/api/generated";
import { BackButton, navigateBack } from "@/components/Header";
import { Row } from "@/components/Layout";
import { MapScreen } from "@/components/MapScreen";
import { useTodayRoute } from "@/features/route/useTodayRoute";
import { useSession } from "@/features/session/useSession";
import { MIN_FAR_REASON_LENGTH } from "@/features/visits/checkInRules";
import { useCheckIn } from "@/features/visits/useCheckIn";
import { saveSkip } from "@/features/visits/visitRecords";
import { useCachedStore } from "@/features/workerData/useWorkerData";
import { useTranslation } from "@/locales/useTranslation";
import { DirectionsButton } from "@/screens/shared/DirectionsButton";
import { FixStatusRow } from "@/screens/shared/FixStatusRow";
import { OpenVisitPrompt } from "@/screens/shared/OpenVisitPrompt";

import { CheckInActions } from "./CheckInActions";
import { DutyReminder, EarlierOutcomeBanner, ProximityBanner } from "./CheckInBanners";
import { CheckInMap } from "./CheckInMap";
import { CouldNotVisitButton } from "./CouldNotVisitButton";
import { ReasonField, type ReasonValues } from "./ReasonField";
import { StoreHeading } from "./StoreHeading";

export function CheckIn({ store }: { store: Store }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const { stops, openVisit } = useTodayRoute();
  const openVisitStore = useCachedStore(openVisit?.storeId);
  const checkInState = useCheckIn(store);
  const { currentFix, fix, reasonRequired, checkIn } = checkInState;
  const { control, handleSubmit } = useForm<ReasonValues>({ defaultValues: { reason: "" } });
  const stop = stops.find(({ storeId }) => storeId === store.id);

  async function skipStop(reason: string): Promise<void> {
    await saveSkip(session, store, reason);
    navigateBack();
  }

  return (
    <MapScreen
      map={<CheckInMap store={store} fix={fix} />}
      controls={<BackButton floating />}
      footer={
        openVisit ? (
          <OpenVisitPrompt
            storeId={openVisit.storeId}
            message={
              openVisitStore && t("visit.checkIn.otherVisitOpen", { store: openVisitStore.name })
            }
          />
        ) : (
          <CheckInActions
            state={checkInState}
            onCheckIn={handleSubmit(({ reason }) => checkIn.run(reason))}
          />
        )
      }
    >
      <StoreHeading store={store} />
      <EarlierOutcomeBanner storeId={store.id} />
      {!openVisit && (
        <>
          {fix ? (
            <ProximityBanner store={store} fix={fix} />
          ) : (
            <FixStatusRow currentFix={currentFix} />
          )}
          {reasonRequired && (
            <ReasonField
              control={control}
              minLength={MIN_FAR_REASON_LENGTH}
              quickReasons={[t("visit.checkIn.wrongPin"), t("visit.checkIn.weakGps")]}
            />
          )}
          <DutyReminder />
        </>
      )}
      <Row wrap gap="sm">
        <DirectionsButton destination={store} />
        {stop?.status === "pending" && <CouldNotVisitButton onSave={skipStop} />}
      </Row>
    </MapScreen>
  );
}
