import { randomInt } from "node:crypto";
import { createRequire } from "node:module";
import { parseArgs } from "node:util";
import { formatNumber, plural } from "@milkshed/domain/format";
import { formatDuration } from "@milkshed/domain/time";
import { runCommand, SetupError } from "../../dev/setup-error";

// The app is a CommonJS package with lazy imports, which tsx resolves only when it is reached by `require`.
const { simulate }: typeof import("./simulate") = createRequire(
  import.meta.url,
)("./simulate");

runCommand(async () => {
  const { values } = parseArgs({
    options: {
      shifts: { type: "string", default: "200" },
      phones: { type: "string", default: "8" },
      seed: { type: "string", default: String(randomInt(1e9)) },
      "break-idempotency": { type: "boolean", default: false },
    },
  });
  const [shifts, phones] = [values.shifts, values.phones].map(Number);
  if (![shifts, phones].every((count) => Number.isInteger(count) && count > 0))
    throw new SetupError(
      "Usage: npm run simulate -- [--shifts 200] [--phones 8] [--seed text] [--break-idempotency]",
    );

  console.log(
    `${plural(shifts, "shift")} on ${plural(phones, "phone")}, seed ${values.seed}`,
  );
  const { problems, tally } = await simulate({
    shifts,
    phones,
    seed: values.seed,
    breakIdempotency: values["break-idempotency"],
    onShift: (finished) =>
      finished % 100 === 0 &&
      console.error(`${plural(finished, "shift")} worked`),
  });

  for (const event of Object.keys(tally).sort())
    console.log(`${formatNumber(tally[event]).padStart(9)}  ${event}`);
  for (const problem of problems) console.log(problem);
  console.log(
    `${plural(problems.length, "problem")} in ${formatDuration(performance.now())}`,
  );
  if (problems.length > 0) process.exitCode = 1;
});
