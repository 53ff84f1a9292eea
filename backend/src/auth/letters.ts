import { RESET_CODE_MINUTES } from "@milkshed/domain/endpoints/auth";
import type { User } from "@milkshed/domain/records/user";
import { DAY, MINUTE } from "@milkshed/domain/time";
import { and, eq } from "drizzle-orm";
import { users } from "../db/schema/accounts";
import type { Services } from "../services";
import { issueCode } from "./codes";
import { INVITATION_DAYS } from "./lifetimes";

function write(
  services: Services,
  user: User,
  subject: string,
  paragraphs: string[],
): Promise<void> {
  const text = [`Hello ${user.name},`, ...paragraphs].join("\n\n");
  return services.mailer.send({ to: user.email, subject, text });
}

export async function mailInvitation(
  services: Services,
  user: User,
  portalUrl: string,
): Promise<void> {
  const code = await issueCode(services, user.id, INVITATION_DAYS * DAY);
  await write(services, user, "Your invitation to Milkshed", [
    "Your dairy has made you an account on Milkshed. Your code is:",
    code,
    `Open the Milkshed app, or go to ${portalUrl}/sign-in in a browser. Choose "I have a code", then pick a password.`,
    `The code works once, within ${INVITATION_DAYS} days.`,
  ]);
}

/** Does nothing for an address with no active account. */
export async function mailResetCode(
  services: Services,
  email: string,
): Promise<void> {
  const [user] = await services.db
    .select()
    .from(users)
    .where(and(eq(users.email, email), users.active));
  if (!user) return;
  const code = await issueCode(services, user.id, RESET_CODE_MINUTES * MINUTE);
  await write(services, user, "Your Milkshed code", [
    "Enter this code in Milkshed to choose a new password:",
    code,
    `It works once, within ${RESET_CODE_MINUTES} minutes. If you did not ask for it, ignore this email: your password has not changed.`,
  ]);
}
