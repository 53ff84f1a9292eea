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

interface ToastState {
  toast: Toast | null;
  /** The places that can draw a toast. The last is in front. */
  hosts: string[];
}

export const useToast = create<ToastState>(() => ({ toast: null, hosts: [] }));

/** Puts a host in front until the returned function is called. */
export function addToastHost(id: string): () => void {
  useToast.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
  return () =>
    useToast.setState(({ hosts }) => ({
      hosts: hosts.filter((host) => host !== id),
    }));
}

const briefMs = 4000;
const lingerMs = 8000;
let expiry: ReturnType<typeof setTimeout> | undefined;

/** Shows a passing message at the top of the screen, in place of any that is there. */
export function showToast(toast: Toast): void {
  clearTimeout(expiry);
  expiry = setTimeout(
    dismissToast,
    toast.onPress || toast.tone === "danger" ? lingerMs : briefMs,
  );
  useToast.setState({ toast });
}

export function dismissToast(): void {
  useToast.setState({ toast: null });
}
