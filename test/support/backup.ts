import pg from "pg";

/** Runs `statements` on the `postgres` database of the server that `databaseUrl` names. */
async function runAsMaintenance(databaseUrl: string, statements: string[]) {
  const url = Object.assign(new URL(databaseUrl), { pathname: "/postgres" });
  const client = new pg.Client(url.href);
  await client.connect();
  try {
    for (const statement of statements) await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Copies a scratch database. `restore` replaces it with the copy, while its API server keeps running. */
export async function backUpDatabase(databaseUrl: string) {
  const name = new URL(databaseUrl).pathname.slice(1);
  // CREATE DATABASE requires that its template has no connections.
  await runAsMaintenance(databaseUrl, [
    `alter database ${name} allow_connections false`,
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = '${name}' and backend_type = 'client backend'`,
    `create database ${name}_backup template ${name}`,
    `alter database ${name} allow_connections true`,
  ]);
  return {
    restore: () =>
      runAsMaintenance(databaseUrl, [
        `drop database ${name} with (force)`,
        `alter database ${name}_backup rename to ${name}`,
      ]),
  };
}
