import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { App } from "@/App";
import { useAppFonts } from "@/hooks/useAppFonts";
import { ThemeContext } from "@/hooks/useTheme";
import type { Runtime } from "@/runtime/runtime";
import { DevControls } from "./DevControls";

/** The app as it ships, under a bar that takes its own room and covers nothing. */
export function DevFrame({ runtime }: { runtime: Runtime }): ReactElement {
  const fontsReady = useAppFonts();
  return (
    <SafeAreaProvider>
      <ThemeContext value="night">
        {fontsReady && <DevControls runtime={runtime} />}
      </ThemeContext>
      <View style={styles.app}>
        <App runtime={runtime} />
      </View>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
