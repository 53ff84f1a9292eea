import type { Database } from "./db/database";

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

/** The outside things that the server needs. Its entry point hands them in. */
export interface Services {
  db: Database;
  mailer: Mailer;
  /** The current moment, as an ISO string. */
  now: () => string;
}

export const systemClock = (): string => new Date().toISOString();
