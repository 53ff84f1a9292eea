import type { LoadDetail } from "@milkshed/domain/endpoints/loads";
import { joinWithDots } from "@milkshed/domain/format";
import type { ReactElement } from "react";
import { Notice } from "@/components/Notice";
import { VarianceNotice } from "@/forms/delivery/VarianceNotice";
import { useOpenPage } from "@/hooks/usePageParams";
import { overflowWords } from "../routes/routeFigures";

/** What about a load needs the office's eye. */
export function LoadNotices({ load }: { load: LoadDetail }): ReactElement {
  const openPage = useOpenPage();
  return (
    <>
      {load.status === "closed" && (
        <VarianceNotice
          ticketLbs={load.totalLbs}
          scaleLbs={load.scaleLbs}
          advice="Check each reading against the scale slip."
        />
      )}
      {load.cancelReason && (
        <Notice tone="danger" title="Cancelled" body={load.cancelReason} />
      )}
      {load.overflow && (
        <Notice
          tone="warn"
          icon="water-outline"
          {...overflowWords(load.overflow)}
          onPress={() =>
            openPage("Routes", {
              date: load.route?.date,
              route: load.route?.id,
            })
          }
        />
      )}
      {load.held.map(({ id, summary, message, ticket }) => (
        <Notice
          key={id}
          tone="danger"
          icon="hand-left-outline"
          title={joinWithDots(`Held: ${summary}`, ticket?.producerName)}
          body={joinWithDots(message, ticket && "Not in the total")}
          onPress={() => openPage("Tickets", { tab: "held", item: id })}
        />
      ))}
    </>
  );
}
