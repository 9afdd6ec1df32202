import type { Backend } from "@/services/backend/Backend";

/** Signs in with an unsigned custom token, which only the Auth emulator accepts. */
export function signInAsUser(backend: Backend, userId: string): Promise<void> {
  return backend.signInWithToken(JSON.stringify({ uid: userId }));
}
