/** Runs `work` one at a time. Calls made during a run share the one run that follows it. */
export function coalesce(work: () => Promise<void>): () => Promise<void> {
  let current = Promise.resolve();
  let next: Promise<void> | null = null;
  function start(): Promise<void> {
    next = null;
    return (current = work());
  }
  return () => (next ??= current.then(start, start));
}
