/** A phone has no page to unload. See the web implementation. */
export function useUnloadWarning(_enabled: boolean): void {}
