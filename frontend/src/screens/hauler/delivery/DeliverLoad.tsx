import { formatLbs, joinWithDots, plural } from "@milkshed/domain/format";
import { scaleTotal } from "@milkshed/domain/loads";
import type { Operation } from "@milkshed/domain/operations";
import type { DeliveryEntry } from "@milkshed/domain/records/delivery";
import { type ReactElement, type ReactNode, useState } from "react";
import { Keyboard } from "react-native";
import { ActionButton } from "@/components/ActionButton";
import { ConfirmSlider } from "@/components/ConfirmSlider";
import { Panel } from "@/components/Panel";
import { Screen } from "@/components/Screen";
import { isShortDelivery, standing } from "@/day/loads";
import { plantName } from "@/day/names";
import { DeliveryFields } from "@/forms/delivery/DeliveryFields";
import { useHaul, useHauler } from "@/hooks/useHauler";
import { useLargeText } from "@/hooks/useLargeText";
import { showToast } from "@/stores/toast";
import type { LoadView } from "@/sync/views";
import { useHaulerNavigation } from "../useHaulerNavigation";
import { useStamp } from "../useStamp";
import { ShortDeliverySheet } from "./ShortDeliverySheet";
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
  // `entry` is null when the weight is blank and only the saved parts count.
  const [shortDelivery, setShortDelivery] = useState<{
    entry: DeliveryEntry | null;
  } | null>(null);
  // With large text, the difference in the footer would cover the weight field.
  const hasLargeText = useLargeText();
  const savedPartCount = standing(load.deliveries).length;

  function getScaleTotal(entry: DeliveryEntry | null): number {
    return scaleTotal(load.deliveries) + (entry?.scaleLbs ?? 0);
  }

  async function savePart(entry: DeliveryEntry): Promise<void> {
    await part.save(entry);
    showToast({
      title: "Saved on this phone",
      body: joinWithDots(
        plantName(haul, entry.plantId),
        formatLbs(entry.scaleLbs),
      ),
    });
  }

  async function splitLoad(entry: DeliveryEntry | null): Promise<void> {
    if (entry) await savePart(entry);
    setShortDelivery(null);
  }

  async function closeLoad(entry: DeliveryEntry | null): Promise<void> {
    const closeEvent: Operation = {
      kind: "loadEvent",
      body: { ...stamp(), id: closeId, loadId: load.id, status: "closed" },
    };
    if (entry) await part.save(entry, closeEvent);
    else await hauler.record([closeEvent], draftKeyOf(load));
    navigation.popTo("Tabs", { screen: "Today" });
    showToast({
      title: "Load closed",
      body: `${formatLbs(getScaleTotal(entry))} delivered`,
    });
  }

  async function requestClose(entry: DeliveryEntry | null): Promise<void> {
    Keyboard.dismiss();
    if (isShortDelivery(load, getScaleTotal(entry)))
      setShortDelivery({ entry });
    else await closeLoad(entry);
  }

  function confirmDelivery(): Promise<void> {
    return savedPartCount > 0 && part.blank
      ? requestClose(null)
      : part.form.handleSubmit(requestClose)();
  }

  const difference = <Difference load={load} typedLbs={part.netLbs} />;
  return (
    <Screen
      title="Delivery"
      subtitle={joinWithDots(
        plural(standing(load.tickets).length, "ticket"),
        formatLbs(load.totalLbs),
      )}
      onBack={navigation.goBack}
      footer={
        <>
          {!hasLargeText && difference}
          <ConfirmSlider onConfirm={confirmDelivery} />
        </>
      }
    >
      {children}
      <Panel>
        <DeliveryFields
          scan
          delivery={part}
          plants={haul.plants}
          plantLabel={plantLabels[savedPartCount] ?? "Next plant"}
        />
      </Panel>
      {hasLargeText && difference}
      <ActionButton
        compact
        variant="outline"
        icon="add"
        label="Add another plant"
        onPress={part.form.handleSubmit(savePart)}
      />
      <Totals load={load} typedLbs={part.netLbs} />
      {shortDelivery && (
        <ShortDeliverySheet
          missingLbs={load.totalLbs - getScaleTotal(shortDelivery.entry)}
          onSplitLoad={() => splitLoad(shortDelivery.entry)}
          onCloseLoad={() => closeLoad(shortDelivery.entry)}
          onDismiss={() => setShortDelivery(null)}
        />
      )}
    </Screen>
  );
}
