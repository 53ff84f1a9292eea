import * as z from "zod";

const MIN_SECRET_LENGTH = 32;

const secret = `a random string of at least ${MIN_SECRET_LENGTH} characters`;
const port = "a number from 0 to 65535";
const tiles = "an http or https address with {z}, {x} and {y} in it";

/** Each message finishes the sentence "Set NAME to …". */
export const databaseSettings = z.object({
  DATABASE_URL: z
    .string("a postgres:// address")
    .regex(/^postgres(ql)?:\/\//, "a postgres:// address"),
});

export const serverSettings = databaseSettings.extend({
  JWT_SECRET: z.string(secret).min(MIN_SECRET_LENGTH, secret),
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce
    .number(port)
    .int(port)
    .min(0, port)
    .max(65_535, port)
    .default(3000),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: "an smtp:// or smtps:// address" })
    .optional(),
  MAIL_FROM: z.string().default("Milkshed <milkshed@localhost>"),
  MAP_TILE_URL: z
    .url({ protocol: /^https?$/, error: tiles })
    .includes("{z}", tiles)
    .optional(),
  MAP_ATTRIBUTION: z.string().optional(),
  TRUST_PROXY: z.string().optional(),
  LOG_LEVEL: z
    .enum(["debug", "info", "warn", "error"], "debug, info, warn or error")
    .default("info"),
});

/** Checks the environment. An empty value counts as unset, and no value is ever quoted back. */
export function readSettings<Settings>(
  schema: z.ZodType<Settings>,
  env = process.env,
): Settings {
  const given = Object.entries(env).filter(([, value]) => value);
  const { data, error } = schema.safeParse(Object.fromEntries(given));
  if (!error) return data;
  const wanted = new Set(
    error.issues.map(({ path, message }) => `${path.join()} to ${message}`),
  );
  throw new Error(
    `set ${new Intl.ListFormat("en").format(wanted)}, in the environment or in .env.`,
  );
}
