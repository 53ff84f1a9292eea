import type { ReactElement } from "react";
import { ErrorState } from "@/components/ErrorState";
import { LoadingState } from "@/components/LoadingState";
import { SidePanel } from "./SidePanel";

interface PendingPanelProps {
  title: string;
  width?: number;
  error: Error | null;
  refetch: () => unknown;
  onClose: () => void;
}

/** A side panel whose record has not come yet, or could not be fetched. */
export function PendingPanel({
  error,
  refetch,
  ...panel
}: PendingPanelProps): ReactElement {
  return (
    <SidePanel {...panel}>
      {error ? (
        <ErrorState body={error.message} onRetry={refetch} />
      ) : (
        <LoadingState />
      )}
    </SidePanel>
  );
}
