import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Panel } from "@/components/Panel";
import { Segmented } from "@/components/Segmented";
import { Txt } from "@/components/Txt";
import { useDairy } from "@/hooks/useDairy";
import { setPreferences, usePreferences } from "@/stores/preferences";

export function DisplayPanel(): ReactElement {
  const chosenTheme = usePreferences((preferences) => preferences.theme);
  const units = useDairy();
  return (
    <Panel>
      <Preference
        label="Theme"
        options={[
          { value: "system", label: "Auto" },
          { value: "day", label: "Day" },
          { value: "night", label: "Night" },
        ]}
        value={chosenTheme}
        onChange={(theme) => setPreferences({ theme })}
      />
      <Preference
        label="Temperature"
        options={[
          { value: "F", label: "°F" },
          { value: "C", label: "°C" },
        ]}
        value={units.temperatureUnit}
        onChange={(temperatureUnit) => setPreferences({ temperatureUnit })}
      />
      <Preference
        label="Distance"
        options={[
          { value: "mi", label: "Miles" },
          { value: "km", label: "Kilometres" },
        ]}
        value={units.distanceUnit}
        onChange={(distanceUnit) => setPreferences({ distanceUnit })}
      />
    </Panel>
  );
}

function Preference<Value extends string>(choice: {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}): ReactElement {
  return (
    <View style={styles.preference}>
      <Txt variant="label">{choice.label}</Txt>
      <Segmented {...choice} />
    </View>
  );
}

const styles = StyleSheet.create({ preference: { gap: 6 } });
