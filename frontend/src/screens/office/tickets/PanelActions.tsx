import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { ActionButton } from "@/components/ActionButton";
import type { IconName } from "@/components/Icon";
import { KeyHints } from "./KeyHints";
import { useShortcuts } from "./useShortcuts";

interface PanelAction {
  /** Its first letter is its key. */
  label: string;
  /** The action with an icon is the main one. */
  icon?: IconName;
  busy?: boolean;
  onPress: () => unknown;
}

/** The buttons at the foot of a panel, each with its key. */
export function PanelActions({
  actions,
}: {
  actions: readonly (PanelAction | false)[];
}): ReactElement {
  const offered = actions
    .filter((action) => action !== false)
    .map((action) => {
      const [does = ""] = action.label.toLowerCase().split(" ");
      return { action, does, key: does.charAt(0) };
    });
  useShortcuts(
    Object.fromEntries(offered.map(({ key, action }) => [key, action.onPress])),
  );
  return (
    <>
      {offered.map(({ key, action }) => (
        <ActionButton
          key={key}
          {...action}
          variant={action.icon ? "primary" : "outline"}
          style={[styles.button, action.icon && styles.main]}
        />
      ))}
      <KeyHints hints={offered} />
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: 10 },
  main: { flexGrow: 4 },
});
