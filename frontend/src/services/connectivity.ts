/** A hint to try the server now. It is never a reason not to try. */
export interface ConnectivityService {
  /** Reports each change, and each return to the app, until the returned function is called. */
  watch(listener: (online: boolean) => void): () => void;
}
