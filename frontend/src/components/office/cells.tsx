import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Txt } from "@/components/Txt";

export function TitleCell({
  title,
  subtitle,
}: {
  title: string;
  subtitle?: string;
}): ReactElement {
  return (
    <View style={styles.words}>
      <Txt variant="strong" numberOfLines={1}>
        {title}
      </Txt>
      {subtitle ? (
        <Txt variant="small" tone="soft" numberOfLines={1}>
          {subtitle}
        </Txt>
      ) : null}
    </View>
  );
}

export function NumberCell({ value }: { value: string }): ReactElement {
  return (
    <Txt variant="strong" tabular numberOfLines={1}>
      {value}
    </Txt>
  );
}

const styles = StyleSheet.create({ words: { flexShrink: 1 } });
