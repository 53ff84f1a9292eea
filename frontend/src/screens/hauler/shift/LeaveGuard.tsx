import {
  type NavigationAction,
  usePreventRemove,
} from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { useHaulerNavigation } from "../useHaulerNavigation";

/** Asks before the screen is left while something typed is unsaved. */
export function LeaveGuard({ unsaved }: { unsaved: boolean }): ReactElement {
  const navigation = useHaulerNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));
  return (
    <ConfirmSheet
      visible={leaving !== null}
      title="Discard what you typed?"
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => {
        setLeaving(null);
        if (leaving) navigation.dispatch(leaving);
      }}
      onClose={() => setLeaving(null)}
    />
  );
}
