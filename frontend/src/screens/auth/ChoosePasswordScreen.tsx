import {
  redeemCode,
  RESET_CODE_MINUTES,
} from "@milkshed/domain/endpoints/auth";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { ActionButton } from "@/components/ActionButton";
import { FormField } from "@/components/FormField";
import { Notice } from "@/components/Notice";
import { useServerForm } from "@/forms/useServerForm";
import { useRuntime } from "@/hooks/useRuntime";
import { showToast } from "@/stores/toast";
import { AuthFrame } from "./AuthFrame";
import { emailField, newPasswordField } from "./fields";

interface ChoosePasswordScreenProps {
  email: string;
  /** True when a code has just been asked for. */
  mailed: boolean;
  onNewCode: (typedEmail: string) => void;
}

/** Takes an invitation's or a reset's code, and signs in with the new password. */
export function ChoosePasswordScreen({
  email,
  mailed,
  onNewCode,
}: ChoosePasswordScreenProps): ReactElement {
  const { services, session } = useRuntime();
  const navigation = useNavigation();
  const { form, submit, busy, failure, getReturnKeyProps } = useServerForm(
    redeemCode.body,
    { email, code: "", password: "" },
    async (body) => {
      await services.server.call(redeemCode, { body });
      await session.signIn(body.email, body.password).catch(() => {
        // The code is spent, so this form has no second try to offer.
        showToast({ title: "Password saved", body: "Sign in with it now." });
        navigation.goBack();
      });
    },
  );

  return (
    <AuthFrame
      title="Choose a password"
      subtitle={
        mailed
          ? `If that address has an account, a code is on its way. It works for ${RESET_CODE_MINUTES} minutes.`
          : "Enter the code from your invitation or reset email."
      }
    >
      <FormField
        control={form.control}
        name="email"
        {...emailField}
        {...getReturnKeyProps("code")}
      />
      <FormField
        control={form.control}
        name="code"
        label="Code"
        icon="key-outline"
        keyboardType="number-pad"
        autoComplete="one-time-code"
        {...getReturnKeyProps("password")}
      />
      <FormField
        control={form.control}
        name="password"
        {...newPasswordField}
        {...getReturnKeyProps()}
      />
      {failure ? <Notice tone="danger" title={failure} /> : null}
      <ActionButton label="Save and sign in" busy={busy} onPress={submit} />
      <ActionButton
        label="Get a new code"
        variant="outline"
        compact
        onPress={() => onNewCode(form.getValues("email"))}
      />
    </AuthFrame>
  );
}
