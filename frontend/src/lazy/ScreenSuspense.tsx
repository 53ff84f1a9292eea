import { Suspense, type ReactElement, type ReactNode } from "react";
import { LoadingState } from "@/components/LoadingState";
import { Screen } from "@/components/Screen";

/** Shows a loading screen while a lazy screen in `children` is downloading. */
export function ScreenSuspense({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <Suspense
      fallback={
        <Screen>
          <LoadingState />
        </Screen>
      }
    >
      {children}
    </Suspense>
  );
}
