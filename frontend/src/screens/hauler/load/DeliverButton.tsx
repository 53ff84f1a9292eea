import type { ReactElement } from "react";
import { ActionButton } from "@/components/ActionButton";
import type { LoadView } from "@/sync/views";
import { useHaulerNavigation } from "../useHaulerNavigation";

export function DeliverButton({ load }: { load: LoadView }): ReactElement {
  const navigation = useHaulerNavigation();
  const open = load.status === "open";
  return (
    <ActionButton
      label={open ? "Deliver" : "Finish delivery"}
      icon="business-outline"
      disabled={open && load.totalLbs === 0}
      onPress={() => navigation.navigate("Delivery")}
    />
  );
}
