import { networkInterfaces } from "node:os";
import { loginLines, startDevApi } from "./dev-api";
import { startExpo } from "./expo";
import { devPort, LOOPBACK } from "./ports";
import { runCommand, SetupError } from "./setup-error";

function localAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const found = addresses.find(
    (each) => each?.family === "IPv4" && !each.internal,
  );
  if (!found)
    throw new SetupError(
      "This computer is on no network: join the phone's Wi-Fi, or set HOST.",
    );
  return found.address;
}

runCommand(async () => {
  const host = process.env.HOST || localAddress();
  const url = await startDevApi(host, devPort);
  console.log(
    `\nThe app will use the API at ${url}. Sign in as:\n\n${loginLines}\n`,
  );
  startExpo(
    "frontend",
    [host === LOOPBACK ? "--localhost" : "--lan", ...process.argv.slice(2)],
    {
      env: { MILKSHED_SERVER_URL: url },
      stdio: "inherit",
    },
  );
});
