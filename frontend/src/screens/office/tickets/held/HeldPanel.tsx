import type { HeldItem } from "@milkshed/domain/endpoints/held";
import { formatLbs, plural } from "@milkshed/domain/format";
import type { ReactElement } from "react";
import { ActionButton } from "@/components/ActionButton";
import { Notice } from "@/components/Notice";
import { SidePanel } from "@/components/office/SidePanel";
import { StatusPill } from "@/components/StatusPill";
import { Txt } from "@/components/Txt";
import { useOpenPage } from "@/hooks/usePageParams";
import { PanelActions } from "../PanelActions";
import { HeldFacts } from "./HeldFacts";
import { poundsOf, remedyFor, subtitleOf, titleOf } from "./heldItems";
import type { Settling } from "./HeldSheets";

interface HeldPanelProps {
  item: HeldItem;
  /** The whole Held list. */
  items: readonly HeldItem[];
  onOpen: (id: string) => void;
  onSettle: (settling: Settling) => void;
  onClose: () => void;
}

export function HeldPanel({
  item,
  items,
  onOpen,
  onSettle,
  onClose,
}: HeldPanelProps): ReactElement {
  const openPage = useOpenPage();
  const { advice, release } = remedyFor(item);
  const { ticket, delivery, loadId } = item;
  const parent = items.find(
    ({ id, subjectId }) =>
      id !== item.id && [id, subjectId].includes(item.waitingOn ?? ""),
  );
  const waiting = items.filter(({ waitingOn }) => waitingOn === item.id).length;
  const fixable = !parent && Boolean(ticket ?? delivery);
  const lbs = poundsOf(item);

  return (
    <SidePanel
      title={titleOf(item)}
      subtitle={subtitleOf(item)}
      badge={<StatusPill label="Held" tone="danger" />}
      onClose={onClose}
      footer={
        <PanelActions
          actions={[
            fixable && {
              label: "Fix",
              icon: "create-outline",
              onPress: () => onSettle("fix"),
            },
            release !== null && {
              label: "Release",
              icon: fixable ? undefined : "checkmark",
              onPress: () => onSettle("release"),
            },
            { label: "Dismiss", onPress: () => onSettle("dismiss") },
          ]}
        />
      }
    >
      {lbs !== undefined && <Txt variant="display">{formatLbs(lbs)}</Txt>}
      <Notice
        tone="warn"
        icon="hand-left"
        title={item.message}
        body={advice}
        action={
          parent && { label: "Open it", onPress: () => onOpen(parent.id) }
        }
      />
      {waiting > 0 && (
        <Notice
          title={`${plural(waiting, "other item waits", "other items wait")} on this one`}
        />
      )}
      <HeldFacts item={item} />
      {item.code === "sample_used" && (
        <ActionButton
          variant="outline"
          icon="flask-outline"
          label="Find the other ticket"
          onPress={() =>
            openPage("Tickets", { q: ticket?.sampleBarcode ?? "" })
          }
        />
      )}
      {ticket && item.code === "changed_meanwhile" && (
        <ActionButton
          variant="outline"
          icon="receipt-outline"
          label="See the office’s version"
          onPress={() => openPage("Tickets", { ticket: item.subjectId })}
        />
      )}
      {loadId && !parent && item.kind !== "load" ? (
        <ActionButton
          variant="outline"
          icon="water-outline"
          label="Open the load"
          onPress={() => openPage("Loads", { load: loadId })}
        />
      ) : null}
    </SidePanel>
  );
}
