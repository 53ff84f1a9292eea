import { reloadAppAsync } from "expo";
import { lazy, type ComponentType, type ReactElement } from "react";
import { ErrorState } from "@/components/ErrorState";
import { Screen } from "@/components/Screen";

/** Retries with a reload, which also recovers when a new release has replaced the chunk. */
function LoadFailedScreen(): ReactElement {
  return (
    <Screen>
      <ErrorState
        title="Milkshed didn’t finish loading"
        onRetry={() => reloadAppAsync()}
      />
    </Screen>
  );
}

/** Returns a component that suspends until `loadScreen` settles, and shows an error screen if it rejects. */
export function createLazyScreen<Props extends object>(
  loadScreen: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  return lazy<ComponentType<Props>>(async () => {
    try {
      return { default: await loadScreen() };
    } catch (error) {
      console.error(error);
      return { default: LoadFailedScreen };
    }
  });
}
