import type { ReactElement } from "react";
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";
import { SystemChrome } from "@/components/SystemChrome";
import { ToastHost } from "@/components/ToastHost";
import { RuntimeContext } from "@/hooks/useRuntime";
import { ThemeContext, usePreferredTheme } from "@/hooks/useTheme";
import { Root } from "@/navigation/Root";
import type { Runtime } from "@/runtime/runtime";

export function App({ runtime }: { runtime: Runtime }): ReactElement {
  const theme = usePreferredTheme();
  return (
    <RuntimeContext value={runtime}>
      <ThemeContext value={theme}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <SystemChrome />
          <Root />
          <ToastHost />
        </SafeAreaProvider>
      </ThemeContext>
    </RuntimeContext>
  );
}
