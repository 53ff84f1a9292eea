import { formatLbs, plural } from "@milkshed/domain/format";
import { scaleTotal } from "@milkshed/domain/loads";
import type { Operation } from "@milkshed/domain/operations";
import type { DeliveryEntry } from "@milkshed/domain/records/delivery";
import { type ReactElement, type ReactNode, useState } from "react";
import { ActionButton } from "@/components/ActionButton";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { ConfirmSlider } from "@/components/ConfirmSlider";
import { Panel } from "@/components/Panel";
import { Screen } from "@/components/Screen";
import { isPartDelivered, lbsAboard, standing } from "@/day/loads";
import { plantName } from "@/day/names";
import { DeliveryFields } from "@/forms/delivery/DeliveryFields";
import { useHaul, useHauler } from "@/hooks/useHauler";
import { showToast } from "@/stores/toast";
import type { LoadView } from "@/sync/views";
import { dotted } from "../dotted";
import { useHaulerNavigation } from "../useHaulerNavigation";
import { useStamp } from "../useStamp";
import { Difference, Totals } from "./Totals";
import {
  type DeliveryDraft,
  draftKeyOf,
  useDeliveryDraft,
  useNextPart,
} from "./useNextPart";

const plantLabels = ["Plant", "Second plant", "Third plant"];

interface DeliverLoadProps {
  load: LoadView;
  /** The parts that are already saved. */
  children: ReactNode;
}

/** Takes one part of a load's delivery, and either goes on to another or closes the load. */
export function DeliverLoad(props: DeliverLoadProps): ReactElement {
  const navigation = useHaulerNavigation();
  const draft = useDeliveryDraft(draftKeyOf(props.load));
  return draft ? (
    <PartForm {...props} draft={draft} />
  ) : (
    <Screen title="Delivery" onBack={navigation.goBack} />
  );
}

function PartForm({
  load,
  draft,
  children,
}: DeliverLoadProps & { draft: DeliveryDraft }): ReactElement {
  const hauler = useHauler();
  const haul = useHaul();
  const navigation = useHaulerNavigation();
  const stamp = useStamp();
  const part = useNextPart(load, draft);
  const [closeId] = useState(() => hauler.newId());
  const [asking, setAsking] = useState(false);
  const saved = standing(load.deliveries).length;

  async function saveAndGoOn(entry: DeliveryEntry): Promise<void> {
    await part.save(entry);
    showToast({
      title: "Saved on this phone",
      body: dotted(plantName(haul, entry.plantId), formatLbs(entry.scaleLbs)),
    });
  }

  async function close(entry: DeliveryEntry | null): Promise<void> {
    const closing: Operation = {
      kind: "loadEvent",
      body: { ...stamp(), id: closeId, loadId: load.id, status: "closed" },
    };
    await (entry
      ? part.save(entry, closing)
      : hauler.record([closing], draftKeyOf(load)));
    navigation.popTo("Tabs", { screen: "Today" });
    showToast({
      title: "Load closed",
      body: `${formatLbs(scaleTotal(load.deliveries) + (entry?.scaleLbs ?? 0))} delivered`,
    });
  }

  async function confirm(): Promise<void> {
    if (saved === 0 || !part.blank) await part.form.handleSubmit(close)();
    else if (isPartDelivered(load)) setAsking(true);
    else await close(null);
  }

  return (
    <Screen
      title="Delivery"
      subtitle={dotted(
        plural(standing(load.tickets).length, "ticket"),
        formatLbs(load.totalLbs),
      )}
      onBack={navigation.goBack}
      footer={
        <>
          <Difference load={load} typedLbs={part.netLbs} />
          <ConfirmSlider onConfirm={confirm} />
        </>
      }
    >
      {children}
      <Panel>
        <DeliveryFields
          scan
          delivery={part}
          plants={haul.plants}
          plantLabel={plantLabels[saved] ?? "Next plant"}
        />
      </Panel>
      <Totals load={load} typedLbs={part.netLbs} />
      <ActionButton
        compact
        variant="outline"
        icon="add"
        label="Add another plant"
        onPress={part.form.handleSubmit(saveAndGoOn)}
      />
      <ConfirmSheet
        visible={asking}
        title={`Close with ${formatLbs(lbsAboard(load))} not delivered?`}
        body="The load will be flagged, and only the office can change it afterwards."
        confirmLabel="Close load"
        cancelLabel="Keep it open"
        onConfirm={() => close(null)}
        onClose={() => setAsking(false)}
      />
    </Screen>
  );
}
