import { createContext } from "react";

import type { Adapters } from "@/services/adapters/Adapters";

import { useRequiredContext } from "./useRequiredContext";

const AdaptersContext = createContext<Adapters | null>(null);

export const AdaptersProvider = AdaptersContext.Provider;

export function useAdapters(): Adapters {
  return useRequiredContext(AdaptersContext, "AdaptersProvider");
}
