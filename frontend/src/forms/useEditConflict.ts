import { useState } from "react";

interface EditConflict<Versioned> {
  /** The last version that the user acknowledged. A save is based on it, so the server refuses to overwrite an unseen change. */
  base: Versioned;
  hasConflict: boolean;
  /** Rebases the form on the current version. */
  acknowledgeChange: () => void;
}

/** Detects a change to the live record `current` while a form that edits it is open. */
export function useEditConflict<
  Versioned extends { version: string | number } | undefined,
>(current: Versioned): EditConflict<Versioned> {
  const [base, setBase] = useState(current);
  return {
    base,
    hasConflict: current?.version !== base?.version,
    acknowledgeChange: () => setBase(current),
  };
}
