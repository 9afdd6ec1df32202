import { DEFAULT_TIMEOUT_MS } from "@/domain/actions/actionDefinition";
import type { VerifySignInCodeOutput } from "@/domain/actions/signInActions";

import type { Backend } from "./Backend";

export async function requestSignInCode(backend: Backend, contact: string): Promise<void> {
  await backend.callFunction("requestSignInCode", { contact }, DEFAULT_TIMEOUT_MS);
}

export async function signInWithCode(backend: Backend, contact: string, code: string): Promise<void> {
  const output = await backend.callFunction("verifySignInCode", { contact, code }, DEFAULT_TIMEOUT_MS);
  await backend.signInWithToken((output as VerifySignInCodeOutput).customToken);
}
