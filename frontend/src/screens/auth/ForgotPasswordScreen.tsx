import { requestCode } from "@milkshed/domain/endpoints/auth";
import type { ReactElement } from "react";
import { ActionButton } from "@/components/ActionButton";
import { FormField } from "@/components/FormField";
import { Notice } from "@/components/Notice";
import { useServerForm } from "@/forms/useServerForm";
import { useRuntime } from "@/hooks/useRuntime";
import { AuthFrame } from "./AuthFrame";
import { emailField } from "./fields";

interface ForgotPasswordScreenProps {
  email: string;
  onMailed: (email: string) => void;
}

export function ForgotPasswordScreen({
  email,
  onMailed,
}: ForgotPasswordScreenProps): ReactElement {
  const { server } = useRuntime().services;
  const { form, submit, busy, failure, getReturnKeyProps } = useServerForm(
    requestCode.body,
    { email },
    async (body) => {
      await server.call(requestCode, { body });
      onMailed(body.email);
    },
  );

  return (
    <AuthFrame
      title="Forgot your password?"
      subtitle="We’ll email you a code to reset it."
    >
      <FormField
        control={form.control}
        name="email"
        {...emailField}
        {...getReturnKeyProps()}
      />
      {failure ? <Notice tone="danger" title={failure} /> : null}
      <ActionButton label="Send code" busy={busy} onPress={submit} />
    </AuthFrame>
  );
}
