import type { ReactElement } from "react";
import { Linking } from "react-native";
import { ActionButton } from "@/components/ActionButton";
import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import { useRuntime } from "@/hooks/useRuntime";
import { serverUrl } from "@/services/serverUrl";

/** The phone app holds none of the portal, so it points office staff there. */
export function PortalLinkScreen(): ReactElement {
  const { session } = useRuntime();
  const portal = serverUrl();
  return (
    <Screen
      footer={
        <>
          <ActionButton
            label="Open the portal"
            icon="open-outline"
            onPress={() => Linking.openURL(portal)}
          />
          <ActionButton
            label="Sign out"
            variant="outline"
            onPress={() => session.signOut()}
          />
        </>
      }
    >
      <EmptyState
        icon="desktop-outline"
        title="The office works in the portal"
        body={`This app is for haulers. For the live map, loads and tickets, open ${portal} in a browser.`}
      />
    </Screen>
  );
}
