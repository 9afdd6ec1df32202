import { createContext } from "react";

import { useRequiredContext } from "./useRequiredContext";

export type ToastTone = "success" | "danger";

type ShowToast = (message: string, tone?: ToastTone) => void;

export const ToastContext = createContext<ShowToast | null>(null);

export function useShowToast(): ShowToast {
  return useRequiredContext(ToastContext, "ToastProvider");
}
