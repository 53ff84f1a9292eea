import type { ReactElement } from "react";
import { ErrorState } from "@/components/ErrorState";
import { LoadingState } from "@/components/LoadingState";
import { MissingFarm } from "./MissingFarm";

export type UnloadedState =
  | { status: "loading" }
  | { status: "failed" | "missingFarm"; retry: () => void };

/** The body of a ticket screen whose producer and tank have not been loaded. */
export function TicketPlaceholder({
  state,
}: {
  state: UnloadedState;
}): ReactElement {
  switch (state.status) {
    case "loading":
      return <LoadingState />;
    case "missingFarm":
      return <MissingFarm onRetry={state.retry} />;
    case "failed":
      return (
        <ErrorState
          title="The ticket didn’t open"
          body="This phone’s records could not be read."
          onRetry={state.retry}
        />
      );
  }
}
