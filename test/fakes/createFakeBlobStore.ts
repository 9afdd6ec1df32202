import type { BlobStore } from "@/functions/src/adapters/BlobStore";

export function createFakeBlobStore(): BlobStore & { files: Map<string, Buffer> } {
  const files = new Map<string, Buffer>();

  function deleteMatchingFiles(isMatch: (path: string) => boolean): Promise<void> {
    [...files.keys()].filter(isMatch).forEach((path) => files.delete(path));
    return Promise.resolve();
  }

  return {
    files,
    writeFile(path, content) {
      files.set(path, content);
      return Promise.resolve();
    },
    readFile: (path) => Promise.resolve(files.get(path) ?? null),
    deleteFile: (deletedPath) => deleteMatchingFiles((path) => path === deletedPath),
    deleteDirectory: (directory) => deleteMatchingFiles((path) => path.startsWith(`${directory}/`)),
  };
}
