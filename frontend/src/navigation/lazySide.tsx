import type { LinkingOptions } from "@react-navigation/native";
import { reloadAppAsync } from "expo";
import { lazy, Suspense, type ComponentType, type ReactElement } from "react";
import { ErrorState } from "@/components/ErrorState";
import { LoadingState } from "@/components/LoadingState";
import { Screen } from "@/components/Screen";
import { Pages } from "./Pages";

/** A reload also mends the case where a new release has replaced the files that this page knows. */
function NotLoaded(): ReactElement {
  return (
    <Screen>
      <ErrorState
        title="Milkshed didn’t finish loading"
        onRetry={() => reloadAppAsync()}
      />
    </Screen>
  );
}

/** One role's side of the app, whose code is fetched only when such a user signs in. */
export function lazySide<Params extends object>(
  linking: LinkingOptions<Params>,
  load: () => Promise<{ default: ComponentType }>,
): ComponentType {
  const Navigator = lazy(async () => {
    try {
      return await load();
    } catch (error) {
      console.error(error);
      return { default: NotLoaded };
    }
  });
  return function Side() {
    return (
      <Suspense
        fallback={
          <Screen>
            <LoadingState />
          </Screen>
        }
      >
        <Pages linking={linking}>
          <Navigator />
        </Pages>
      </Suspense>
    );
  };
}
