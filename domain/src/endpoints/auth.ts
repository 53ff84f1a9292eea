import * as z from "zod";
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from "../passwords";
import { userSchema } from "../records/user";
import * as value from "../values";
import { endpoint } from "./endpoint";
import { done } from "./shapes";

export { MIN_PASSWORD_LENGTH };
export const CODE_DIGITS = 8;
export const RESET_CODE_MINUTES = 30;

export const email = value
  .requiredText(254)
  .toLowerCase()
  .regex(z.regexes.html5Email, "Enter an email address");

const typedPassword = z
  .string("Required")
  .min(1, "Required")
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters`);

export const newPassword = typedPassword.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters`,
);

const mailedCode = value
  .requiredText(40)
  .overwrite((typed) => typed.replace(/[\s-]/g, ""))
  .length(CODE_DIGITS, `Enter the ${CODE_DIGITS} digits from the email`);

const secret = z.string().max(1000);

export const logIn = endpoint({
  method: "POST",
  path: "/auth/login",
  access: "public",
  summary: "Start a session",
  body: z.object({
    email,
    password: typedPassword,
    cookie: z
      .boolean()
      .optional()
      .describe(
        "For browsers: put the refresh token in an HttpOnly cookie, and reply with `cookieKey` in its place",
      ),
  }),
  reply: z.object({
    accessToken: z.string(),
    refreshToken: z.string().optional(),
    user: userSchema,
    sessionId: z.string(),
    cookieKey: z
      .string()
      .optional()
      .describe(
        "The cookie works only with this, so a page that is offline can sign out by forgetting it",
      ),
  }),
});

export const refreshAccess = endpoint({
  method: "POST",
  path: "/auth/refresh",
  access: "public",
  summary: "Get a new access token. The refresh token stays the same",
  body: z.object({
    refreshToken: secret.optional(),
    cookieKey: secret.optional(),
  }),
  reply: z.object({ accessToken: z.string(), user: userSchema.optional() }),
});

export const logOut = endpoint({
  method: "POST",
  path: "/auth/logout",
  access: "public",
  summary: "End a session, named by its refresh token or its id",
  body: z.object({
    refreshToken: secret.optional(),
    sessionId: value.id.optional(),
  }),
  reply: done,
});

export const requestCode = endpoint({
  method: "POST",
  path: "/auth/forgot-password",
  access: "public",
  summary:
    "Mail a code for choosing a password. The reply is the same for any address",
  body: z.object({ email }),
  reply: done,
});

export const redeemCode = endpoint({
  method: "POST",
  path: "/auth/reset-password",
  access: "public",
  summary:
    "Choose a password with an invitation or reset code, and end every session",
  body: z.object({ email, code: mailedCode, password: newPassword }),
  reply: done,
});

export const changePassword = endpoint({
  method: "POST",
  path: "/auth/change-password",
  access: "signedIn",
  summary: "Change your own password, and end your other sessions",
  body: z.object({ currentPassword: typedPassword, password: newPassword }),
  reply: done,
});
