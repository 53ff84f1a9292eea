import type { ReactElement } from "react";
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";
import { SystemChrome } from "@/components/SystemChrome";
import { ToastHost } from "@/components/ToastHost";
import { RuntimeContext } from "@/hooks/useRuntime";
import { Root } from "@/navigation/Root";
import type { Runtime } from "@/runtime/runtime";

export function App({ runtime }: { runtime: Runtime }): ReactElement {
  return (
    <RuntimeContext value={runtime}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <SystemChrome />
        <Root />
        <ToastHost />
      </SafeAreaProvider>
    </RuntimeContext>
  );
}
