import { createStore } from "zustand/vanilla";

/** The id of the thread that the user is looking at now. Its messages need no alert. */
export const threadInView = createStore<string | null>(() => null);
