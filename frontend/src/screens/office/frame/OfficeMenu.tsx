import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { BrandMark } from "@/components/BrandMark";
import { IconButton } from "@/components/IconButton";
import { Overlay } from "@/components/Overlay";
import { StatusPill } from "@/components/StatusPill";
import { Touchable } from "@/components/Touchable";
import { Txt } from "@/components/Txt";
import { space } from "@/constants/metrics";
import { useOfficeLayout } from "@/hooks/useOfficeLayout";
import { themedStyles } from "@/hooks/useTheme";
import { useOfficeMessages } from "../inbox/useOfficeMessages";
import { useReviewCount } from "../tickets/useReviewCount";
import { AccountSheet } from "./AccountSheet";
import { Sidebar } from "./Sidebar";
import { useSkipAlerts } from "./useSkipAlerts";

/** The sidebar, or in a narrow window the bar that opens it. It is always mounted, so it also raises the alerts. */
export function OfficeMenu({
  state,
  navigation,
}: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { folded } = useOfficeLayout();
  const [showing, setShowing] = useState<"menu" | "account" | null>(null);
  const close = (): void => setShowing(null);
  const toReview = useReviewCount();
  const unread = useOfficeMessages((hauler) =>
    navigation.navigate("Inbox", { hauler }),
  );
  useSkipAlerts(() => navigation.navigate("Routes"));

  const sidebar = (
    <Sidebar
      currentPage={state.routes[state.index]?.name}
      counts={{ Tickets: toReview, Inbox: unread }}
      onFollow={close}
      onOpenAccount={() => setShowing("account")}
    />
  );

  return (
    <>
      {folded ? (
        <View role="banner" style={styles.bar}>
          <IconButton
            icon="menu"
            label="Menu"
            onPress={() => setShowing("menu")}
          />
          <BrandMark size={28} />
          <Txt variant="stat" style={styles.name}>
            Milkshed
          </Txt>
          {unread ? (
            <Touchable
              onPress={() => navigation.navigate("Inbox")}
              style={styles.unread}
            >
              <StatusPill
                label={`${unread} unread`}
                tone="brand"
                icon="chatbubbles"
              />
            </Touchable>
          ) : null}
        </View>
      ) : (
        sidebar
      )}
      {folded && showing === "menu" && (
        <Overlay label="Menu" onClose={close}>
          <View style={styles.drawer}>
            {sidebar}
            <Touchable
              aria-label="Close menu"
              onPress={close}
              style={styles.outside}
            />
          </View>
        </Overlay>
      )}
      {showing === "account" && <AccountSheet onClose={close} />}
    </>
  );
}

const useStyles = themedStyles((p, m) =>
  StyleSheet.create({
    bar: {
      flexDirection: "row",
      alignItems: "center",
      gap: space.sm,
      padding: space.sm,
      backgroundColor: p.card,
      borderBottomWidth: 1,
      borderBottomColor: p.line,
    },
    name: { flex: 1 },
    unread: { minHeight: m.target, justifyContent: "center" },
    drawer: { flex: 1, flexDirection: "row", backgroundColor: p.scrim },
    outside: { flex: 1 },
  }),
);
