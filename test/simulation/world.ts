import { setTimeout as delay } from "node:timers/promises";
import { setUpDairy } from "../support/dairy";
import { startServer } from "../support/server";

const FARMS = 12;

/** The server and dairy of one run, and the tally of what befalls them. */
export async function createWorld() {
  const server = await startServer();
  const dairy = await setUpDairy(server);
  const farms = [];
  while (farms.length < FARMS) farms.push(await dairy.addFarm());

  const tally: Record<string, number> = {};
  const count = (event: string) =>
    void (tally[event] = (tally[event] ?? 0) + 1);
  let running: Pick<typeof server, "app" | "close"> = server;

  return {
    server,
    dairy,
    farms,
    tally,
    count,
    /** What is seen to be wrong along the way. */
    problems: [] as string[],
    /** Shifts in which something was done that may rightly get an operation refused. */
    disturbed: new Set<string>(),
    rows: async (query: string, ...values: unknown[]) =>
      (await server.db.$client.query(query, values)).rows,

    /** The same token as the server would have signed it long ago. */
    aged(token: string) {
      const { sub, sid } = server.app.jwt.decode<Record<string, string>>(token);
      return server.app.jwt.sign({ sub, sid, iat: 1 });
    },

    /** Repeats a call until it gets past a restart or a lost reply. */
    async persist(call: () => Promise<unknown>) {
      for (let triesLeft = 100; ; triesLeft--) {
        try {
          return await call();
        } catch (error) {
          if (triesLeft === 0) throw error;
          await delay(100);
        }
      }
    },

    /** Aborts the server's open transactions, as a PostgreSQL restart would. */
    async terminateConnections() {
      await server.db.$client.query(`
        select pg_terminate_backend(pid, 5000) from pg_stat_activity
        where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`);
      count("database disconnections");
    },

    async restartServer() {
      await running.close();
      running = await server.listen(Number(new URL(server.url).port));
      count("server restarts");
    },
  };
}

export type World = Awaited<ReturnType<typeof createWorld>>;
