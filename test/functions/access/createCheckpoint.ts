import type { createTestServer } from "@/test/support/createTestServer";
import { readAllDocuments, trackWrites } from "@/test/support/documentTracking";

/** Records every document and file, so that many calls can each start from the same data. */
export async function createCheckpoint({ firestore, blobStore }: ReturnType<typeof createTestServer>) {
  const files = new Map(blobStore.files);
  const documentsByPath = await readAllDocuments(firestore);

  async function restoreDocuments(paths: string[]): Promise<void> {
    const batch = firestore.batch();
    for (const path of paths) {
      const document = documentsByPath.get(path);
      if (document === undefined) {
        batch.delete(firestore.doc(path));
      } else {
        batch.set(firestore.doc(path), document);
      }
    }
    await batch.commit();
  }

  /** Runs `operation`, reverts its effects, and returns them with its result. */
  async function runAndRevert<Result>(operation: () => Promise<Result>) {
    const { result, writtenPaths } = await trackWrites(operation);
    const changedFilePaths = [...files.keys()].filter((path) => blobStore.files.get(path) !== files.get(path));

    blobStore.files.clear();
    files.forEach((content, path) => blobStore.files.set(path, content));
    if (writtenPaths.length > 0) {
      await restoreDocuments(writtenPaths);
    }
    return { ...result, writtenPaths, changedFilePaths };
  }

  return { documentsByPath, restoreDocuments, runAndRevert };
}

export type Checkpoint = Awaited<ReturnType<typeof createCheckpoint>>;
