import { existsSync } from "node:fs";
import { mkdir, readFile, rm, writeFile } from "node:fs/promises";
import path from "node:path";

import type { BlobStore } from "@/functions/src/adapters/BlobStore";

export function createFileBlobStore(rootDirectory: string): BlobStore {
  const resolvePath = (blobPath: string): string => path.join(rootDirectory, blobPath);

  return {
    async writeFile(blobPath, content) {
      await mkdir(path.dirname(resolvePath(blobPath)), { recursive: true });
      await writeFile(resolvePath(blobPath), content);
    },
    readFile: async (blobPath) => (existsSync(resolvePath(blobPath)) ? readFile(resolvePath(blobPath)) : null),
    deleteFile: (blobPath) => rm(resolvePath(blobPath), { force: true }),
    deleteDirectory: (directory) => rm(resolvePath(directory), { force: true, recursive: true }),
  };
}
