import type { FileSharer } from "@/services/adapters/FileSharer";

const objectUrls: string[] = [];

/** Downloads the file, where a phone opens its share sheet. */
export const browserFileSharer: FileSharer = {
  shareJsonFile(fileName, content) {
    const href = URL.createObjectURL(new Blob([content], { type: "application/json" }));
    objectUrls.push(href);
    Object.assign(document.createElement("a"), { href, download: fileName }).click();
    return Promise.resolve();
  },
  deleteSharedFiles: () => objectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url)),
};
