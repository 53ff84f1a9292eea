const WORDS_ONLY = /^[A-Za-z_]{1,60}$/;
const STACK_FRAME = /^\s+at /;

function codeOf(error: Error): string {
  const names = ["code" in error && error.code, error.name];
  return String(
    names.find((name) => typeof name === "string" && WORDS_ONLY.test(name)) ??
      "Error",
  );
}

/** The frames after the message, which may itself have lines that look like frames. */
function framesOf({ stack = "", message }: Error): string[] {
  const start = stack.indexOf(message);
  if (start < 0) return [];
  const lines = stack.slice(start + message.length).split("\n");
  return lines.filter((line) => STACK_FRAME.test(line));
}

/** A failure as a place, a code and a stack. Its message is left behind, since that may quote a ticket. */
export function crashCode(place: string, error: unknown): Error {
  if (!(error instanceof Error)) return new Error(`${place}: unknown`);
  const report = new Error(`${place}: ${codeOf(error)}`);
  report.stack = [String(report), ...framesOf(error)].join("\n");
  return report;
}
