import type { ReactElement } from "react";
import { EmptyState } from "@/components/EmptyState";

interface ErrorStateProps {
  title?: string;
  body?: string;
  onRetry?: () => unknown;
}

export function ErrorState({
  title = "That didn’t load",
  body = "Check your connection and try again.",
  onRetry,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={title}
      body={body}
      action={
        onRetry && {
          label: "Try again",
          icon: "refresh-outline",
          onPress: onRetry,
        }
      }
    />
  );
}
