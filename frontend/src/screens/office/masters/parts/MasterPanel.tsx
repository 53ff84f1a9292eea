import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { type Action, ActionButton } from "@/components/ActionButton";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { SidePanel } from "@/components/office/SidePanel";
import { Txt } from "@/components/Txt";
import { showToast } from "@/stores/toast";
import type { ListView } from "./listView";

interface MasterPanelProps {
  view: ListView;
  title: string;
  subtitle?: string;
  badge: ReactNode;
  active: boolean;
  setActive: (active: boolean) => Promise<unknown>;
  /** What deactivating this record does. */
  consequence: string;
  /** Comes before Edit, as the main button. */
  mainAction?: Action;
  editor: (onClose: () => void) => ReactNode;
  children: ReactNode;
}

/** An open master, with the ways to edit, deactivate and reactivate it. */
export function MasterPanel({
  view,
  active,
  setActive,
  consequence,
  mainAction,
  editor,
  children,
  ...panel
}: MasterPanelProps): ReactElement {
  const [sheet, setSheet] = useState<"edit" | "deactivate" | null>(null);
  const closeSheet = (): void => setSheet(null);

  async function turn(on: boolean): Promise<void> {
    await setActive(on);
    closeSheet();
    showToast({
      title: `${panel.title} ${on ? "reactivated" : "deactivated"}`,
    });
  }

  const footer = view.mayEdit ? (
    <>
      {mainAction && <ActionButton {...mainAction} style={styles.main} />}
      <ActionButton
        label="Edit"
        onPress={() => setSheet("edit")}
        {...(mainAction
          ? { variant: "outline" }
          : { icon: "create-outline", style: styles.main })}
      />
      <ActionButton
        label={active ? "Deactivate" : "Reactivate"}
        variant="outline"
        onPress={() => (active ? setSheet("deactivate") : turn(true))}
      />
    </>
  ) : (
    <Txt variant="small" tone="soft">
      Only an administrator can change a {view.tab.noun}.
    </Txt>
  );

  return (
    <>
      <SidePanel
        {...panel}
        footer={footer}
        onClose={() => view.open(undefined)}
      >
        {children}
      </SidePanel>
      {sheet === "edit" && editor(closeSheet)}
      <ConfirmSheet
        visible={sheet === "deactivate"}
        title={`Deactivate ${panel.title}?`}
        body={`${consequence} All history is kept, and you can reactivate at any time.`}
        confirmLabel="Deactivate"
        danger
        onConfirm={() => turn(false)}
        onClose={closeSheet}
      />
    </>
  );
}

const styles = StyleSheet.create({ main: { flexGrow: 1 } });
