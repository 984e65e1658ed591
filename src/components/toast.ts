import { create } from 'zustand';

export interface ToastAction {
  name: string;
  run: () => void;
}

export interface Toast {
  message: string;
  detail?: string;
  isError?: boolean;
  actions?: readonly ToastAction[];
}

interface ToastState {
  toast?: Toast;
  /** How much of the screen the toasts cover now. */
  height: number;
  /** How much they may cover. The slate sets this to keep them off its keys. */
  ceiling?: number;
}

const SHOWN_MS = 8000;
const ERROR_SHOWN_MS = 15_000;

export const useToasts = create<ToastState>(() => ({ height: 0 }));

let timer: ReturnType<typeof setTimeout> | undefined;

export function isShowing(toast: Toast | undefined): boolean {
  return toast !== undefined && useToasts.getState().toast === toast;
}

export function dismissToast(): void {
  clearTimeout(timer);
  useToasts.setState({ toast: undefined });
}

let carried: Toast | undefined;

/** Keeps the toast that is showing through the next change of screen, for an action that closes its screen. */
export function carryToast(): void {
  carried = useToasts.getState().toast;
}

export function leaveToastBehind(): void {
  if (!isShowing(carried)) dismissToast();
  carried = undefined;
}

/** Replaces the toast that is showing. */
export function showToast(toast: Toast): Toast {
  clearTimeout(timer);
  timer = setTimeout(dismissToast, toast.isError ? ERROR_SHOWN_MS : SHOWN_MS);
  useToasts.setState({ toast });
  return toast;
}
