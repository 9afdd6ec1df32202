export interface FileSharer {
  /** Offers `content` as a JSON file named `fileName` through the system share sheet. */
  shareJsonFile: (fileName: string, content: string) => Promise<void>;
  /** Deletes the copies that `shareJsonFile` left on the phone. */
  deleteSharedFiles: () => void;
}
