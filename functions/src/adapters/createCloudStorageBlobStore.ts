import type { Storage } from "firebase-admin/storage";

import { SECOND_MS } from "../../../domain/time";
import type { BlobStore } from "./BlobStore";

const DEFAULT_TIMEOUT_MS = 20 * SECOND_MS;

type Bucket = ReturnType<Storage["bucket"]>;

/** Bounds an operation together with the retries that the Storage client makes. */
function applyTimeout<Result>(operation: Promise<Result>, timeoutMs: number): Promise<Result> {
  let timer: NodeJS.Timeout;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(new Error(`Cloud Storage did not respond in timeoutMs=${timeoutMs}`)), timeoutMs);
  });
  return Promise.race([operation, timeout]).finally(() => clearTimeout(timer));
}

function isNotFoundError(error: unknown): boolean {
  return (Object(error) as { code?: unknown }).code === 404;
}

export function createCloudStorageBlobStore(bucket: Bucket, timeoutMs = DEFAULT_TIMEOUT_MS): BlobStore {
  async function deleteFile(path: string): Promise<void> {
    await applyTimeout(bucket.file(path).delete({ ignoreNotFound: true }), timeoutMs);
  }

  return {
    writeFile: (path, content) =>
      applyTimeout(bucket.file(path).save(content, { contentType: "image/jpeg", resumable: false }), timeoutMs),

    async readFile(path) {
      try {
        const [content] = await applyTimeout(bucket.file(path).download(), timeoutMs);
        return content;
      } catch (error) {
        if (isNotFoundError(error)) {
          return null;
        }
        throw error;
      }
    },

    deleteFile,

    async deleteDirectory(directory) {
      const [files] = await applyTimeout(bucket.getFiles({ prefix: `${directory}/` }), timeoutMs);
      for (const file of files) {
        await deleteFile(file.name);
      }
    },
  };
}
