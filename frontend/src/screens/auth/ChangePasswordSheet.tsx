import { changePassword } from "@milkshed/domain/endpoints/auth";
import type { ReactElement } from "react";
import { ActionButton } from "@/components/ActionButton";
import { FormField } from "@/components/FormField";
import { Sheet } from "@/components/Sheet";
import { useServerForm } from "@/forms/useServerForm";
import { useCall } from "@/hooks/useUser";
import { showToast } from "@/stores/toast";
import { newPasswordField, passwordField } from "./fields";

interface ChangePasswordSheetProps {
  visible: boolean;
  onClose: () => void;
}

/** Its form is mounted only while it shows, so no password outlives it. */
export function ChangePasswordSheet({
  visible,
  onClose,
}: ChangePasswordSheetProps): ReactElement | null {
  return visible ? <PasswordForm onClose={onClose} /> : null;
}

function PasswordForm({ onClose }: { onClose: () => void }): ReactElement {
  const call = useCall();
  const { form, submit, busy, failure, getReturnKeyProps } = useServerForm(
    changePassword.body,
    { currentPassword: "", password: "" },
    async (body) => {
      await call(changePassword, { body });
      showToast({ title: "Password changed" });
      onClose();
    },
  );

  return (
    <Sheet
      visible
      title="Change password"
      subtitle="Your other phones and browsers will be signed out."
      onClose={onClose}
      dirty={form.formState.isDirty}
      error={failure}
      cancelLabel="Cancel"
      footer={
        <ActionButton label="Save password" busy={busy} onPress={submit} />
      }
    >
      <FormField
        control={form.control}
        name="currentPassword"
        {...passwordField}
        label="Current password"
        {...getReturnKeyProps("password")}
      />
      <FormField
        control={form.control}
        name="password"
        {...newPasswordField}
        {...getReturnKeyProps()}
      />
    </Sheet>
  );
}
