import { plural } from "@milkshed/domain/format";
import type { ReactElement } from "react";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { Notice } from "@/components/Notice";
import { useHaul, useQueue } from "@/hooks/useHauler";
import { useUnsynced } from "../sync/useUnsynced";
import { type Leaving, useLeaving } from "./useLeaving";

const wording = {
  signOut: {
    action: "Sign out",
    blocked: "You can’t sign out yet",
    effect:
      "The office has all your work. Your routes, tickets and messages are removed from this phone.",
    offline: "You will need a signal to sign in again.",
  },
  deleteData: {
    action: "Delete local data",
    blocked: "You can’t delete local data yet",
    effect:
      "This phone’s copy of your routes, tickets and messages is deleted and fetched again from the office. Anything half typed is lost.",
    offline: "You cannot record a pickup until the signal is back.",
  },
};

interface LeavingSheetProps {
  leaving: Leaving;
  onOpenQueue: () => void;
  onClose: () => void;
}

/** Confirms a sign-out or a deletion, or says what has to reach the office first. */
export function LeavingSheet({
  leaving,
  onOpenQueue,
  onClose,
}: LeavingSheetProps): ReactElement {
  const { action, blocked, effect, offline } = wording[leaving];
  const leave = useLeaving()[leaving];
  const { shift } = useHaul();
  const { pings } = useQueue();
  const { online, blocksSignOut, label, urgent } = useUnsynced();

  if (blocksSignOut) {
    return (
      <ConfirmSheet
        visible
        title={blocked}
        body="Some of your work is only on this phone. It has to reach the office first."
        confirmLabel="Open sync queue"
        cancelLabel="Not now"
        onConfirm={() => {
          onClose();
          onOpenQueue();
        }}
        onClose={onClose}
      >
        <Notice
          tone={urgent ? "alarm" : "warn"}
          icon="cloud-offline-outline"
          title={label ?? `${plural(pings.count, "position")} not synced`}
        />
      </ConfirmSheet>
    );
  }

  return (
    <ConfirmSheet
      visible
      title={`${action}?`}
      body={effect}
      confirmLabel={action}
      danger={leaving === "deleteData"}
      onConfirm={() => leave().then(onClose)}
      onClose={onClose}
    >
      {shift && leaving === "signOut" && (
        <Notice
          tone="warn"
          title="You are still on shift"
          body="The shift stays open, but the office stops seeing the truck."
        />
      )}
      {!online && (
        <Notice
          tone="warn"
          icon="cloud-offline-outline"
          title="No connection"
          body={offline}
        />
      )}
    </ConfirmSheet>
  );
}
