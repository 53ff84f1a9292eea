import type { ReactElement } from "react";
import { ActionButton } from "@/components/ActionButton";
import { useHaulerNavigation } from "../useHaulerNavigation";

export function StartShiftButton(): ReactElement {
  const navigation = useHaulerNavigation();
  return (
    <ActionButton
      label="Start shift"
      icon="play"
      onPress={() => navigation.navigate("StartShift")}
    />
  );
}
