import { createTransport } from "nodemailer";
import type { Mailer } from "./services";

/** An administrator waits for an invitation to go, so a silent mail server must fail before the portal gives up. */
const TIMEOUT_MS = 8_000;

export function smtpMailer(url: string | undefined, from: string): Mailer {
  if (!url)
    return { send: () => Promise.reject(new Error("SMTP_URL is not set")) };

  const transport = createTransport(
    {
      url,
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
    },
    { from },
  );
  return {
    async send(mail) {
      await transport.sendMail(mail);
    },
  };
}
