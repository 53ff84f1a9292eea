/** The server that served this page. */
export function serverUrl(): string {
  return location.origin;
}
