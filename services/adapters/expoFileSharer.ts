import type { FileSharer } from "./FileSharer";

export const expoFileSharer: FileSharer = { shareJsonFile: async () => {} };
