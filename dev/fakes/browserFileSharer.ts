import type { FileSharer } from "@/services/adapters/FileSharer";

export const browserFileSharer: FileSharer = { shareJsonFile: async () => {} };
