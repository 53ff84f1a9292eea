import { once } from "node:events";
import { type AddressInfo, createServer } from "node:net";
import { SetupError } from "./setup-error";

export const LOOPBACK = "127.0.0.1";
export const devPort = Number(process.env.PORT || 3000);

/** Checks that a port can be listened on. With 0, it finds one that can. */
export async function freePort(host: string, port: number): Promise<number> {
  const probe = createServer().listen(port, host);
  await once(probe, "listening").catch(() => {
    throw new SetupError(
      `Port ${port} on ${host} is busy: stop what is using it, or set PORT to another.`,
    );
  });
  const found = (probe.address() as AddressInfo).port;
  await once(probe.close(), "close");
  return found;
}
