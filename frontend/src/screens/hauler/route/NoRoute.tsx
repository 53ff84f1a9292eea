import { type ReactElement, useState } from "react";
import { EmptyState } from "@/components/EmptyState";
import { useHaul } from "@/hooks/useHauler";
import { ProducerSearchSheet } from "../ProducerSearchSheet";
import { useHaulerNavigation } from "../useHaulerNavigation";

export function NoRoute(): ReactElement {
  const { shift } = useHaul();
  const navigation = useHaulerNavigation();
  const [searching, setSearching] = useState(false);
  return (
    <>
      <EmptyState
        icon="trail-sign-outline"
        title="No route today"
        body="A route shows here once the office assigns it. On shift, you can pick up at any farm without one."
        action={
          shift
            ? {
                label: "Add unplanned stop",
                icon: "add",
                onPress: () => setSearching(true),
              }
            : undefined
        }
      />
      <ProducerSearchSheet
        visible={searching}
        title="Add unplanned stop"
        onPick={({ id }) => {
          setSearching(false);
          navigation.navigate("Pickup", { producerId: id });
        }}
        onClose={() => setSearching(false)}
      />
    </>
  );
}
