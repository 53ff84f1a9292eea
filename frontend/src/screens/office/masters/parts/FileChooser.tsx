import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/ActionButton";
import { IconChip } from "@/components/IconChip";
import { Txt } from "@/components/Txt";
import { radius, space } from "@/constants/metrics";
import { useOfficeLayout } from "@/hooks/useOfficeLayout";
import { themedStyles } from "@/hooks/useTheme";
import type { FilePreview } from "./useFilePreview";

export function FileChooser({
  file,
  choose,
}: Pick<FilePreview<unknown>, "file" | "choose">): ReactElement {
  const styles = useStyles();
  const { compact } = useOfficeLayout();
  return (
    <View style={styles.box}>
      {!compact && <IconChip icon="document-text-outline" />}
      <Txt
        variant={file ? "strong" : "body"}
        tone={file ? "ink" : "soft"}
        numberOfLines={2}
        style={styles.name}
      >
        {file?.name ?? "No file chosen"}
      </Txt>
      <ActionButton
        label={file ? "Choose another" : "Choose file"}
        variant={file ? "outline" : "primary"}
        compact
        onPress={choose}
      />
    </View>
  );
}

const useStyles = themedStyles((p) =>
  StyleSheet.create({
    box: {
      flexDirection: "row",
      alignItems: "center",
      gap: space.md,
      padding: space.md,
      borderRadius: radius.control,
      borderWidth: 1,
      borderStyle: "dashed",
      borderColor: p.edge,
    },
    name: { flex: 1, minWidth: 0 },
  }),
);
