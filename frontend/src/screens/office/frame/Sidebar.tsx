import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { BrandMark } from "@/components/BrandMark";
import { IconButton } from "@/components/IconButton";
import { IconChip } from "@/components/IconChip";
import { TitleCell } from "@/components/office/cells";
import { Touchable } from "@/components/Touchable";
import { Txt } from "@/components/Txt";
import { radius, space } from "@/constants/metrics";
import { useRuntime } from "@/hooks/useRuntime";
import { themedStyles } from "@/hooks/useTheme";
import { useUser } from "@/hooks/useUser";
import type { OfficeParams } from "@/navigation/params";
import { roleLabels } from "../roleLabels";
import { PageLink, type OfficePageEntry } from "./PageLink";

const entries: OfficePageEntry[] = [
  { page: "LiveMap", label: "Live map", icon: "map-outline" },
  { page: "Loads", label: "Loads", icon: "water-outline" },
  { page: "Tickets", label: "Tickets", icon: "receipt-outline" },
  { page: "Inbox", label: "Messages", icon: "chatbubbles-outline" },
  { page: "Routes", label: "Routes", icon: "trail-sign-outline" },
  { page: "Masters", label: "Masters", icon: "albums-outline" },
  { page: "Export", label: "Export", icon: "download-outline" },
];

interface SidebarProps {
  currentPage: string | undefined;
  counts: Partial<Record<keyof OfficeParams, number>>;
  onFollow: () => void;
  onOpenAccount: () => void;
}

export function Sidebar({
  currentPage,
  counts,
  onFollow,
  onOpenAccount,
}: SidebarProps): ReactElement {
  const styles = useStyles();
  const { session } = useRuntime();
  const { name, role } = useUser();

  return (
    <View role="navigation" aria-label="Portal" style={styles.sidebar}>
      <View style={styles.brand}>
        <BrandMark size={36} />
        <Txt variant="stat">Milkshed</Txt>
      </View>
      <ScrollView contentContainerStyle={styles.links}>
        {entries.map((entry) => (
          <PageLink
            key={entry.page}
            {...entry}
            current={entry.page === currentPage}
            count={counts[entry.page]}
            onFollow={onFollow}
          />
        ))}
      </ScrollView>
      <View style={styles.foot}>
        <Touchable
          aria-label={`${name}, your account`}
          onPress={onOpenAccount}
          style={styles.user}
          hoverStyle={styles.hovered}
        >
          <IconChip text={[...name][0]?.toUpperCase()} tone="neutral" />
          <TitleCell title={name} subtitle={roleLabels[role]} />
        </Touchable>
        <IconButton
          icon="log-out-outline"
          label="Sign out"
          onPress={() => session.signOut()}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles((p) =>
  StyleSheet.create({
    sidebar: {
      width: 224,
      height: "100%",
      backgroundColor: p.card,
      borderRightWidth: 1,
      borderRightColor: p.line,
    },
    brand: {
      flexDirection: "row",
      alignItems: "center",
      gap: space.md,
      padding: space.gutter,
    },
    links: {
      gap: space.xs,
      paddingHorizontal: space.md,
      paddingVertical: space.xs,
    },
    foot: {
      flexDirection: "row",
      alignItems: "center",
      paddingHorizontal: space.sm,
      paddingVertical: space.lg,
    },
    user: {
      flex: 1,
      flexDirection: "row",
      alignItems: "center",
      gap: 10,
      padding: space.xs,
      borderRadius: radius.control,
    },
    hovered: { backgroundColor: p.page },
  }),
);
