import { Directory, File, Paths } from "expo-file-system";
import * as Sharing from "expo-sharing";

import type { FileSharer } from "./FileSharer";

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, "exports");
}

export const expoFileSharer: FileSharer = {
  async shareJsonFile(fileName, content) {
    const file = new File(getExportDirectory(), fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    // The file stays afterwards: on Android the receiving app can read it after the share sheet has closed.
    await Sharing.shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
  },

  deleteSharedFiles() {
    const directory = getExportDirectory();
    if (directory.exists) {
      directory.delete();
    }
  },
};
