import { type ReactElement, useState } from "react";
import { Platform } from "react-native";
import { create } from "zustand";
import { ActionButton } from "@/components/ActionButton";
import { IconChip } from "@/components/IconChip";
import { ListRow } from "@/components/ListRow";
import { Notice } from "@/components/Notice";
import { Sheet } from "@/components/Sheet";
import { useHauler } from "@/hooks/useHauler";
import { useLocationPermission } from "./useLocationPermission";

const useExplainer = create(() => ({ requested: false }));

/** Opens the sheet, which asks for the permission once it has said why. */
export function explainLocation(): void {
  useExplainer.setState({ requested: true });
}

const inBrowser = Platform.OS === "web";

const allTheTime = {
  title: "Allow location all the time",
  next:
    Platform.OS === "ios"
      ? "Next, choose “Change to Always Allow”."
      : "Next, choose “Allow all the time”.",
};

/** What the system is about to ask, from each state of the permission. */
const steps = {
  unasked: {
    title: "Share your location on shift",
    next: inBrowser
      ? "Next, choose “Allow” when the browser asks."
      : "Next, allow precise location while using the app.",
  },
  denied: {
    title: "Turn location on",
    next: inBrowser
      ? "Allow location for this site in the browser’s settings, then continue."
      : "Next, switch location on and allow precise location for Milkshed.",
  },
  whileOpen: allTheTime,
  always: allTheTime,
};

/** Mounted once. It opens by itself on a shift whose location has never been asked for. */
export function LocationExplainerSheet(): ReactElement {
  const { tracker } = useHauler();
  const { permission, shiftId } = useLocationPermission();
  const requested = useExplainer((state) => state.requested);
  const [closedOnShift, setClosedOnShift] = useState<string>();
  const firstTime =
    permission === "unasked" && !!shiftId && shiftId !== closedOnShift;

  function close(): void {
    setClosedOnShift(shiftId);
    useExplainer.setState({ requested: false });
  }

  async function ask(): Promise<void> {
    explainLocation();
    const answer = await tracker.requestPermission();
    // A phone gives "always" only as a second step, and the sheet stays to explain that one too.
    if (answer !== "whileOpen" || permission === "whileOpen") close();
  }

  return (
    <Sheet
      visible={permission !== "always" && (requested || firstTime)}
      title={steps[permission].title}
      onClose={close}
      footer={
        <>
          <ActionButton label="Continue" onPress={ask} />
          <ActionButton label="Not now" variant="plain" onPress={close} />
        </>
      }
    >
      <ListRow
        flush
        leading={<IconChip icon="navigate-outline" />}
        title="Dispatch sees your truck"
        subtitle={
          inBrowser
            ? "For as long as this page is open."
            : "Even with the screen off, or another app in front."
        }
      />
      <ListRow
        flush
        leading={<IconChip icon="receipt-outline" />}
        title="Each ticket gets its place"
        subtitle="And your route shows how far each farm is."
      />
      <ListRow
        flush
        leading={<IconChip icon="lock-closed-outline" />}
        title="Only while you are on shift"
        subtitle="It stops the moment you end your shift."
      />
      <Notice title={steps[permission].next} />
    </Sheet>
  );
}
