import { setTimeout as sleep } from "node:timers/promises";
import { simulatedHaulers } from "./demo/dairy";
import { loginLines, startDevApi } from "./dev-api";
import { startExpo } from "./expo";
import { startFleet } from "./fleet/start-fleet";
import { openFrontDoor } from "./front-door";
import { devPort, freePort, LOOPBACK } from "./ports";
import { runCommand } from "./setup-error";

/** Waits for the bundler and has it build the app, so that the printed addresses work at once. */
async function bundle(url: string): Promise<void> {
  const page = await fetch(url).then(
    (reply) => reply.text(),
    () => null,
  );
  if (page === null) return sleep(250).then(() => bundle(url));
  const script = /<script src="([^"]+)"/.exec(page)?.[1];
  if (script) await (await fetch(new URL(script, url))).arrayBuffer();
}

runCommand(async () => {
  const host = process.env.HOST || LOOPBACK;
  await freePort(host, devPort);

  console.log("Preparing the demo dairy…");
  const apiUrl = await startDevApi(LOOPBACK, 0);
  await startFleet({ url: apiUrl, logins: simulatedHaulers });

  console.log("Bundling the app…");
  const bundlerPort = await freePort("localhost", 0);
  const bundlerUrl = `http://localhost:${bundlerPort}`;
  // Its own output would name its own port, where there is no API.
  startExpo("dev", ["--localhost", "--port", String(bundlerPort)], {
    stdio: ["ignore", "ignore", "inherit"],
  });
  await bundle(bundlerUrl);
  await openFrontDoor(host, devPort, apiUrl, bundlerUrl);

  console.log(`
Milkshed is running. Each address keeps its own sign-in, so open them side by side:

  Hauler  http://localhost:${devPort}
  Office  http://${LOOPBACK}:${devPort}

Sign in with one tap in the dev controls, or as:

${loginLines}

dev/README.md has things to try. Ctrl-C stops it all.`);
});
