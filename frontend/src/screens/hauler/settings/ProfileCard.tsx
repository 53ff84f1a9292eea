import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/Icon";
import { Txt } from "@/components/Txt";
import { radius, space } from "@/constants/metrics";
import { useHaul } from "@/hooks/useHauler";
import { themedStyles } from "@/hooks/useTheme";

export function ProfileCard(): ReactElement {
  const styles = useStyles();
  const { user } = useHaul();
  return (
    <View style={styles.card}>
      <View style={styles.portrait}>
        <Icon name="person" size={28} tone="onBrand" />
      </View>
      <View style={styles.words}>
        <Txt variant="heading" tone="onBrand">
          {user.name}
        </Txt>
        <Txt variant="label" tone="onBrand">
          {user.licenceNo ? `Hauler · Licence ${user.licenceNo}` : "Hauler"}
        </Txt>
        <Txt
          variant="small"
          tone="onBrand"
          numberOfLines={1}
          ellipsizeMode="middle"
        >
          {user.email}
        </Txt>
      </View>
    </View>
  );
}

const useStyles = themedStyles((p) =>
  StyleSheet.create({
    card: {
      flexDirection: "row",
      alignItems: "center",
      gap: space.lg,
      padding: space.gutter,
      borderRadius: radius.hero,
      backgroundColor: p.brand,
    },
    portrait: {
      width: 60,
      height: 60,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: radius.round,
      backgroundColor: p.milk,
    },
    words: { flex: 1, gap: 2 },
  }),
);
