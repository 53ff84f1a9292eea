import { isUnderway } from "@milkshed/domain/loads";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { type ReactElement, useState } from "react";
import { EmptyState } from "@/components/EmptyState";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { mayCorrect } from "@/day/loads";
import { useHaul } from "@/hooks/useHauler";
import type { HaulerParams } from "@/navigation/params";
import { CorrectDeliverySheet } from "./CorrectDeliverySheet";
import { DeliverLoad } from "./DeliverLoad";
import { DeliveryList } from "./DeliveryList";
import { draftKeyOf } from "./useNextPart";

export function DeliveryScreen({
  navigation,
  route,
}: NativeStackScreenProps<HaulerParams, "Delivery">): ReactElement {
  const haul = useHaul();
  const [correctingId, setCorrectingId] = useState(route.params?.deliveryId);
  // The screen stays with its load, even once that is no longer the open one.
  const [loadId] = useState(
    () =>
      (
        haul.loads.find(({ deliveries }) =>
          deliveries.some(({ id }) => id === correctingId),
        ) ?? haul.load
      )?.id,
  );
  const load = haul.loads.find(({ id }) => id === loadId);

  if (!load) {
    return (
      <Screen title="Delivery" onBack={navigation.goBack}>
        <EmptyState
          icon="business-outline"
          title="No load to deliver"
          body="Your next ticket opens one."
        />
      </Screen>
    );
  }

  const correcting = load.deliveries.find(({ id }) => id === correctingId);
  const parts = <DeliveryList load={load} onCorrect={setCorrectingId} />;
  return (
    <>
      {isUnderway(load.status) ? (
        <DeliverLoad key={draftKeyOf(load)} load={load}>
          {parts}
        </DeliverLoad>
      ) : (
        <Screen title="Delivery" onBack={navigation.goBack}>
          {parts}
          <Notice
            tone="neutral"
            icon="lock-closed-outline"
            title="This load is finished"
            body="Message the office if it needs a change."
          />
        </Screen>
      )}
      {correcting && mayCorrect(load, correcting) && (
        <CorrectDeliverySheet
          load={load}
          delivery={correcting}
          onClose={() => setCorrectingId(undefined)}
        />
      )}
    </>
  );
}
