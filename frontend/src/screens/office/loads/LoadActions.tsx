import type { LoadDetail } from "@milkshed/domain/endpoints/loads";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { ActionButton } from "@/components/ActionButton";
import type { LoadTask } from "./LoadSheets";

interface LoadActionsProps {
  status: LoadDetail["status"];
  onStartTask: (task: LoadTask) => void;
}

/** The buttons that finish a load from paper when its phone cannot. */
export function LoadActions({
  status,
  onStartTask,
}: LoadActionsProps): ReactElement {
  const renderButton = (label: string, task: LoadTask): ReactElement => (
    <ActionButton
      variant="outline"
      label={label}
      onPress={() => onStartTask(task)}
      style={styles.button}
    />
  );

  return (
    <>
      {renderButton("Add ticket", { kind: "addTicket" })}
      {status !== "cancelled" &&
        renderButton("Add delivery", { kind: "addDelivery" })}
      {status === "delivering" && renderButton("Close load", { kind: "close" })}
      {status === "open" && renderButton("Cancel load", { kind: "cancel" })}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
