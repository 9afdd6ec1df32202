import type { VisualRef } from "../../../domain/models/match";
import type { Photo } from "../../../domain/models/profile";
import type { Report } from "../../../domain/models/safety";
import type { ServerContext } from "../core/context";

/** For a document that the security rules already let the user read. */
export function exportWholeDocument<Data>(document: Data): Data {
  return document;
}

export async function exportImage({ id, storagePath }: Photo | VisualRef, context: ServerContext): Promise<unknown> {
  const content = await context.blobStore.readFile(storagePath);
  return { id, jpegBase64: content?.toString("base64") ?? null };
}

/** Omits the evidence and the decision, which concern the reported member. */
export function exportOwnReport({ reason, details, createdAt }: Report): unknown {
  return { reason, details, createdAt };
}
