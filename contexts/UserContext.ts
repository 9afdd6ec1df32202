import { createContext } from "react";

import type { User } from "@/domain/models/user";

import { useRequiredContext } from "./useRequiredContext";

const UserContext = createContext<User | null>(null);

export const UserProvider = UserContext.Provider;

/** Returns the signed-in user's document. Throws if nobody is signed in. */
export function useUser(): User {
  return useRequiredContext(UserContext, "UserProvider");
}
