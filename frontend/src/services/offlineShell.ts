/** An installed app is on the phone already. */
export function keepAppOffline(): void {}
