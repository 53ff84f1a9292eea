import { clearLink, createPhone } from "../support/phone";
import { startServer } from "../support/server";
import { dumpPostgres, dumpSqlite } from "./dumps";
import { resetPassword } from "./passwords";
import {
  listRecordPaths,
  readDrainedRows,
  readPhoneRecords,
  readServerRecord,
} from "./records";
import { runScenario } from "./scenario";

const DELETE_SECRETS = `
  update credentials set password_hash = null;
  delete from sessions;
  delete from password_codes;
  delete from throttles`;

/** Runs the scenario, and returns both dumps with the results that later releases must reproduce. */
export async function buildFixture() {
  const server = await startServer();
  const phone = createPhone(server.url);
  try {
    const { admin, hauler } = await runScenario(server, phone);
    const serverRecords = {};
    for (const path of await listRecordPaths(server))
      serverRecords[path] = await readServerRecord(admin, path);
    const phoneRecords = await readPhoneRecords(phone);

    await server.db.$client.query(DELETE_SECRETS);
    const serverSql = await dumpPostgres(server.databaseUrl);
    const phoneSql = await dumpSqlite(phone.database);

    phone.link = clearLink;
    await phone.signIn(await resetPassword(server, hauler.user.email));
    const expected = {
      writtenAt: new Date().toISOString(),
      adminEmail: admin.user.email,
      haulerEmail: hauler.user.email,
      serverRecords,
      phoneRecords,
      drainedRows: await readDrainedRows(server),
    };
    return { serverSql, phoneSql, expected };
  } finally {
    await phone.dispose();
    await server.stop();
  }
}
