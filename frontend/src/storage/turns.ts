export type InTurn = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** Runs work one piece at a time, in the order asked. A failure does not stop the line. */
export function createTurns(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = last.then(work);
    last = result.catch(() => undefined);
    return result;
  };
}
