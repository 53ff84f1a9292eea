import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { Txt } from "@/components/Txt";
import { space } from "@/constants/metrics";
import { palette } from "@/constants/palette";
import type { HaulerRuntime } from "@/runtime/haulerRuntime";
import type { Runtime } from "@/runtime/runtime";
import { testLogins } from "../demo/people";
import { useConditions } from "../stand-ins/conditions";
import { DevButton } from "./DevButton";
import { Mailbox } from "./Mailbox";
import { TruckControls } from "./TruckControls";

/** Cookies ignore ports, so a second sign-in needs this machine's other name. */
function openOtherHost(): void {
  const url = new URL(location.origin);
  url.hostname = url.hostname === "localhost" ? "127.0.0.1" : "localhost";
  window.open(url, "_blank", "noopener");
}

export function DevControls({ runtime }: { runtime: Runtime }): ReactElement {
  const { ready, user } = useStore(runtime.session.store);
  const noSignal = useConditions((conditions) => conditions.noSignal);
  const [hauler, setHauler] = useState<HaulerRuntime | null>(null);

  useEffect(() => {
    // The app itself says why a hauler's side did not open.
    runtime.hauler().then(setHauler, () => setHauler(null));
  }, [runtime, user?.id]);

  return (
    <View role="region" aria-label="Dev controls" style={styles.bar}>
      <Txt variant="tag" tone="soft" style={styles.name}>
        Dev
      </Txt>
      {ready &&
        !user &&
        testLogins.map(({ name, role, email, password }, index) => (
          <DevButton
            key={email}
            label={`${name}, ${role}`}
            short={
              testLogins.findIndex((login) => login.role === role) === index
                ? role
                : name.split(" ")[0]
            }
            onPress={() => runtime.session.signIn(email, password)}
          />
        ))}
      {user && hauler && <TruckControls hauler={hauler} />}
      {(user || noSignal) && (
        <DevButton
          label={noSignal ? "Restore the signal" : "Cut the signal"}
          icon="cloud-offline-outline"
          on={noSignal}
          onPress={() => useConditions.setState({ noSignal: !noSignal })}
        />
      )}
      <View style={styles.end}>
        <Mailbox />
        <DevButton
          label="Open a second role"
          icon="open-outline"
          onPress={openOtherHost}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: space.xs,
    padding: space.xs,
    backgroundColor: palette.night.card,
  },
  name: { paddingHorizontal: space.xs },
  end: { flexDirection: "row", gap: space.xs, marginLeft: "auto" },
});
