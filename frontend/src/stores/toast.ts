import { create } from "zustand";
import type { IconName } from "@/components/Icon";
import type { Tone } from "@/constants/palette";

export interface Toast {
  title: string;
  body?: string;
  /** Defaults to "ok". */
  tone?: Tone;
  icon?: IconName;
  onPress?: () => void;
}

export const useToast = create<{ toast: Toast | null }>(() => ({
  toast: null,
}));

/** Shows a passing message at the top of the screen, in place of any that is there. */
export function showToast(toast: Toast): void {
  useToast.setState({ toast });
}

export function dismissToast(): void {
  useToast.setState({ toast: null });
}
