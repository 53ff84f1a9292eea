import Constants from "expo-constants";
import { type ReactElement, useState } from "react";
import { ActionButton } from "@/components/ActionButton";
import { Caption } from "@/components/Caption";
import { IconChip } from "@/components/IconChip";
import { ListRow } from "@/components/ListRow";
import { Notice } from "@/components/Notice";
import { Panel } from "@/components/Panel";
import { Screen } from "@/components/Screen";
import { Txt } from "@/components/Txt";
import { useDairy } from "@/hooks/useDairy";
import { ChangePasswordSheet } from "@/screens/auth/ChangePasswordSheet";
import { useLastSyncLabel } from "../sync/useLastSyncLabel";
import { useHaulerNavigation } from "../useHaulerNavigation";
import { DisplayPanel } from "@/components/DisplayPanel";
import { LeavingSheet } from "./LeavingSheet";
import { PermissionsPanel } from "./PermissionsPanel";
import { ProfileCard } from "./ProfileCard";
import type { Leaving } from "./useLeaving";

export function SettingsScreen(): ReactElement {
  const navigation = useHaulerNavigation();
  const dairy = useDairy();
  const lastSyncLabel = useLastSyncLabel();
  const [sheet, setSheet] = useState<Leaving | "password" | null>(null);
  const close = (): void => setSheet(null);
  const openQueue = (): void => navigation.navigate("SyncQueue");

  return (
    <Screen title="Settings" subtitle={dairy.name}>
      <ProfileCard />

      <Caption>Permissions</Caption>
      <PermissionsPanel />
      <Notice
        icon="battery-charging-outline"
        title="Keep this phone on vehicle power"
        body="GPS runs for the whole shift and drains the battery fast."
      />

      <Caption>Display</Caption>
      <DisplayPanel />

      <Caption>Account and data</Caption>
      <Panel divided>
        <ListRow
          leading={<IconChip icon="sync-outline" />}
          title="Sync queue"
          subtitle={lastSyncLabel}
          onPress={openQueue}
        />
        <ListRow
          leading={<IconChip icon="key-outline" />}
          title="Change password"
          onPress={() => setSheet("password")}
        />
        <ListRow
          leading={<IconChip icon="trash-outline" tone="danger" />}
          title="Delete local data"
          onPress={() => setSheet("deleteData")}
        />
      </Panel>
      <ActionButton
        label="Sign out"
        variant="outline"
        icon="log-out-outline"
        onPress={() => setSheet("signOut")}
      />
      <Txt variant="small" tone="soft" align="center">
        Milkshed {Constants.expoConfig?.version}
      </Txt>

      <ChangePasswordSheet visible={sheet === "password"} onClose={close} />
      {sheet && sheet !== "password" && (
        <LeavingSheet leaving={sheet} onOpenQueue={openQueue} onClose={close} />
      )}
    </Screen>
  );
}
