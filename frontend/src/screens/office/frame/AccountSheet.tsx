import { useState, type ReactElement } from "react";
import { ActionButton } from "@/components/ActionButton";
import { Sheet } from "@/components/Sheet";
import { useRuntime } from "@/hooks/useRuntime";
import { useUser } from "@/hooks/useUser";
import { ChangePasswordSheet } from "@/screens/auth/ChangePasswordSheet";
import { DisplayPanel } from "@/components/DisplayPanel";

export function AccountSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const { session } = useRuntime();
  const { name, email } = useUser();
  const [changingPassword, setChangingPassword] = useState(false);

  if (changingPassword)
    return <ChangePasswordSheet visible onClose={onClose} />;
  return (
    <Sheet
      visible
      title={name}
      subtitle={email}
      onClose={onClose}
      footer={
        <>
          <ActionButton label="Done" onPress={onClose} />
          <ActionButton
            label="Sign out"
            variant="outline"
            onPress={() => session.signOut()}
          />
          <ActionButton
            label="Change password"
            variant="outline"
            onPress={() => setChangingPassword(true)}
          />
        </>
      }
    >
      <DisplayPanel />
    </Sheet>
  );
}
