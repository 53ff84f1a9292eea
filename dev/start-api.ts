import { loginLines, startDevApi } from "./dev-api";
import { devPort, LOOPBACK } from "./ports";
import { runCommand } from "./setup-error";

runCommand(async () => {
  const url = await startDevApi(process.env.HOST || LOOPBACK, devPort);
  console.log(
    `\nThe Milkshed API is at ${url}, and describes itself at /openapi.json.\n\n${loginLines}\n`,
  );
});
