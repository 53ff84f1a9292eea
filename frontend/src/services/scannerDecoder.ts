/** A phone's decoder is part of the installed app, so there is nothing to fetch. */
export function loadDecoder(): Promise<void> {
  return Promise.resolve();
}
