import { randomBytes } from "node:crypto";
import pg from "pg";
import { SetupError } from "./setup-error";

export const devDatabaseUrl =
  process.env.DATABASE_URL ??
  "postgres://milkshed:milkshed@127.0.0.1:5432/milkshed_dev";

const REFUSED_LOGIN = ["28P01", "28000"];
const MAY_NOT = "42501";
const NO_SUCH_DATABASE = "3D000";

const codeOf = (error: unknown): string =>
  (error instanceof pg.DatabaseError && error.code) || "";

function sibling(url: string, database: string): string {
  return Object.assign(new URL(url), { pathname: `/${database}` }).href;
}

function explain(url: string, error: unknown): SetupError {
  const { host, username } = new URL(url);
  const code = codeOf(error);
  if (REFUSED_LOGIN.includes(code)) {
    return new SetupError(
      `PostgreSQL at ${host} refused the role "${username}": create it with the line in the README, or set DATABASE_URL.`,
    );
  }
  if (code === MAY_NOT) {
    return new SetupError(
      `The role "${username}" may not create databases: give it CREATEDB, as the README shows.`,
    );
  }
  if (code)
    return new SetupError(`PostgreSQL at ${host} answered: ${String(error)}`);
  return new SetupError(
    `PostgreSQL is not answering at ${host}: start it, or set DATABASE_URL to a running server.`,
  );
}

async function run(url: string, statement: string): Promise<void> {
  const client = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: 20_000,
  });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

async function runOnServer(url: string, statement: string): Promise<void> {
  await run(sibling(url, "postgres"), statement).catch((error: unknown) => {
    throw explain(url, error);
  });
}

/** Creates the database that the address names, unless it is there. */
export async function ensureDatabase(url: string): Promise<void> {
  try {
    await run(url, "select");
  } catch (error) {
    if (codeOf(error) !== NO_SUCH_DATABASE) throw explain(url, error);
    const name = decodeURIComponent(new URL(url).pathname.slice(1));
    await runOnServer(
      url,
      `create database ${pg.escapeIdentifier(name)} encoding 'UTF8' template template0`,
    );
  }
}

export interface ScratchDatabase {
  url: string;
  drop(): Promise<void>;
}

/** An empty database beside the dev one, for a test or a benchmark. */
export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const name = `milkshed_scratch_${randomBytes(6).toString("hex")}`;
  const url = sibling(devDatabaseUrl, name);
  await ensureDatabase(url);
  return { url, drop: () => runOnServer(url, `drop database ${name}`) };
}
