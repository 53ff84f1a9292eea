import type { ReactElement } from "react";
import { EmptyState } from "@/components/EmptyState";
import { useHaulerNavigation } from "../useHaulerNavigation";

export function NoPickups({
  why,
}: {
  why: "off_shift" | "delivering";
}): ReactElement {
  const navigation = useHaulerNavigation();
  return why === "off_shift" ? (
    <EmptyState
      icon="play-outline"
      title="Start your shift first"
      body="A ticket goes on your truck’s load, so choose the truck before the first pickup."
      action={{
        label: "Start shift",
        variant: "primary",
        onPress: () => navigation.replace("StartShift"),
      }}
    />
  ) : (
    <EmptyState
      icon="business-outline"
      title="This load is being delivered"
      body="It takes no more tickets. Finish the delivery, and your next ticket opens a new load."
      action={{
        label: "Finish delivery",
        variant: "primary",
        onPress: () => navigation.replace("Delivery"),
      }}
    />
  );
}

export function TicketMissing(): ReactElement {
  return (
    <EmptyState
      icon="receipt-outline"
      title="This ticket isn’t on this phone"
      body="The phone keeps only recent tickets. Ask the office about older ones."
    />
  );
}
