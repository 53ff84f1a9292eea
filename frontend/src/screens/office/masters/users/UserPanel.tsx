import {
  editUser,
  inviteUser,
  type ListedUser,
  signOutUser,
} from "@milkshed/domain/endpoints/users";
import { plural } from "@milkshed/domain/format";
import { type ReactElement, useState } from "react";
import { ActionButton } from "@/components/ActionButton";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { FactRow } from "@/components/FactRow";
import { Notice } from "@/components/Notice";
import { RowList } from "@/components/office/RowList";
import { useUser } from "@/hooks/useUser";
import { useWrite } from "@/hooks/useWrite";
import { showToast } from "@/stores/toast";
import { roleLabels } from "../../roleLabels";
import { ActivePill } from "../parts/ActivePill";
import type { ListView } from "../parts/listView";
import { MasterPanel } from "../parts/MasterPanel";
import { UserSheet } from "./UserSheet";

export function UserPill({ user }: { user: ListedUser }): ReactElement {
  return (
    <ActivePill active={user.active} lacking={user.invited && "Invited"} />
  );
}

export function UserPanel({
  view,
  user,
}: {
  view: ListView;
  user: ListedUser;
}): ReactElement {
  const write = useWrite("masters");
  const who = useUser().id === user.id ? "You" : "They";
  const [signingOut, setSigningOut] = useState(false);
  const params = { id: user.id };

  async function invite(): Promise<void> {
    await write(inviteUser, { params });
    showToast({ title: "Email sent", body: user.email });
  }

  async function signOut(): Promise<void> {
    await write(signOutUser, { params });
    setSigningOut(false);
    showToast({ title: `${user.name} is signed out everywhere` });
  }

  return (
    <MasterPanel
      view={view}
      title={user.name}
      subtitle={roleLabels[user.role]}
      badge={<UserPill user={user} />}
      active={user.active}
      setActive={(active) => write(editUser, { params, body: { active } })}
      consequence={`${who} will be signed out at once, and unable to sign in.`}
      editor={(onClose) => <UserSheet before={user} onClose={onClose} />}
    >
      {user.invited && user.active && (
        <Notice
          tone="warn"
          icon="mail-outline"
          title="They haven’t chosen a password yet"
        />
      )}
      <RowList>
        <FactRow label="Email" value={user.email} />
        {user.role === "hauler" && (
          <FactRow label="Licence number" value={user.licenceNo || "None"} />
        )}
        <FactRow
          label="Signed in on"
          value={
            user.devices > 0 ? plural(user.devices, "device") : "No device"
          }
        />
      </RowList>
      {view.mayEdit && user.active && (
        <ActionButton
          label={
            user.invited
              ? "Send the invitation again"
              : "Email a code for a new password"
          }
          icon="mail-outline"
          variant="outline"
          compact
          onPress={invite}
        />
      )}
      {view.mayEdit && user.active && !user.invited && (
        <ActionButton
          label="Sign out everywhere"
          icon="phone-portrait-outline"
          variant="outline"
          compact
          onPress={() => setSigningOut(true)}
        />
      )}
      <ConfirmSheet
        visible={signingOut}
        title={`Sign ${user.name} out everywhere?`}
        body={`Use this for a lost phone. ${who} can sign in again with the same password, and anything not yet synced stays on the phone.`}
        confirmLabel="Sign out"
        danger
        onConfirm={signOut}
        onClose={() => setSigningOut(false)}
      />
    </MasterPanel>
  );
}
