import { scaleTotal } from "@milkshed/domain/loads";
import type { ReactElement } from "react";
import { Caption } from "@/components/Caption";
import { Notice } from "@/components/Notice";
import { VarianceNotice } from "@/forms/delivery/VarianceNotice";
import type { LoadView } from "@/sync/views";
import { DeliveryList } from "../delivery/DeliveryList";
import { useHaulerNavigation } from "../useHaulerNavigation";
import { ManifestButton } from "./ManifestButton";
import { Seals } from "./Seals";
import { TankerPanel } from "./TankerPanel";
import { TicketList } from "./TicketList";

/** A load at any stage: the tanker, its tickets, deliveries and seals, and the manifest. */
export function LoadContents({ load }: { load: LoadView }): ReactElement {
  const navigation = useHaulerNavigation();
  const scaleLbs = scaleTotal(load.deliveries);
  return (
    <>
      {load.cancelReason ? (
        <Notice
          tone="neutral"
          icon="close-circle-outline"
          title="Why it was cancelled"
          body={load.cancelReason}
        />
      ) : null}
      <TankerPanel load={load} />
      {load.status === "closed" && (
        <VarianceNotice
          ticketLbs={load.totalLbs}
          scaleLbs={scaleLbs}
          advice="Flagged for the office."
        />
      )}
      <TicketList load={load} />
      {scaleLbs > 0 && <Caption>Deliveries</Caption>}
      <DeliveryList
        load={load}
        onCorrect={(deliveryId) =>
          navigation.navigate("Delivery", { deliveryId })
        }
      />
      <Seals load={load} />
      <ManifestButton load={load} />
    </>
  );
}
