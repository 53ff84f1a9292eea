import { MIN_PASSWORD_LENGTH } from "@milkshed/domain/passwords";
import type { FieldProps } from "@/components/Field";

const verbatim = { autoCapitalize: "none", autoCorrect: false } as const;

export const emailField = {
  ...verbatim,
  label: "Email",
  icon: "mail-outline",
  keyboardType: "email-address",
  autoComplete: "username",
} satisfies FieldProps;

export const passwordField = {
  ...verbatim,
  label: "Password",
  icon: "lock-closed-outline",
  secureTextEntry: true,
  autoComplete: "current-password",
} satisfies FieldProps;

export const newPasswordField = {
  ...passwordField,
  label: "New password",
  hint: `At least ${MIN_PASSWORD_LENGTH} characters`,
  autoComplete: "new-password",
} satisfies FieldProps;
