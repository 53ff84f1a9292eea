import type { ReactElement } from "react";
import type { Resolver } from "react-hook-form";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { ActionButton } from "@/components/ActionButton";
import { FormField } from "@/components/FormField";
import { Notice } from "@/components/Notice";
import { space } from "@/constants/metrics";
import { useRuntime } from "@/hooks/useRuntime";
import { useSubmitForm } from "@/hooks/useSubmitForm";
import { loadAuthForms } from "@/lazy/loaders";
import { AuthFrame } from "./AuthFrame";
import { emailField, passwordField } from "./fields";

interface SignInScreenProps {
  onLeave: (
    screen: "ForgotPassword" | "ChoosePassword",
    typedEmail: string,
  ) => void;
}

const validateCredentials: Resolver<{
  email: string;
  password: string;
}> = async (values, context, options) => {
  const { signInResolver } = await loadAuthForms();
  return signInResolver(values, context, options);
};

/** Downloads the rest of the app while the user types. Submitting retries, and reports a failure. */
function preloadApp(): void {
  loadAuthForms().catch(() => undefined);
}

export function SignInScreen({ onLeave }: SignInScreenProps): ReactElement {
  const { session } = useRuntime();
  const expired = useStore(session.store, (state) => state.expired);
  const { form, submit, busy, failure, getReturnKeyProps } = useSubmitForm(
    validateCredentials,
    { email: "", password: "" },
    ({ email, password }) => session.signIn(email, password),
  );

  return (
    <AuthFrame
      subtitle="Every pound, from farm to plant."
      below={
        <ActionButton
          label="I have a code"
          icon="key-outline"
          variant="plain"
          compact
          onPress={() => onLeave("ChoosePassword", form.getValues("email"))}
        />
      }
    >
      {expired ? (
        <Notice
          tone="warn"
          title="Your session has ended"
          body="Sign in again to carry on. Nothing you saved is lost."
        />
      ) : null}
      <FormField
        control={form.control}
        name="email"
        {...emailField}
        onFocus={preloadApp}
        {...getReturnKeyProps("password")}
      />
      <FormField
        control={form.control}
        name="password"
        {...passwordField}
        {...getReturnKeyProps()}
      />
      {failure ? <Notice tone="danger" title={failure} /> : null}
      <ActionButton label="Sign in" busy={busy} onPress={submit} />
      <ActionButton
        label="Forgot password?"
        variant="link"
        compact
        style={styles.link}
        onPress={() => onLeave("ForgotPassword", form.getValues("email"))}
      />
    </AuthFrame>
  );
}

const styles = StyleSheet.create({
  link: { marginTop: -space.md, marginBottom: -space.md },
});
