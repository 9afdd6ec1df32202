/** Private storage for JPEG files. No client can read it directly. */
export interface BlobStore {
  writeFile: (path: string, content: Buffer) => Promise<void>;
  /** Resolves with null if no file exists at `path`. */
  readFile: (path: string) => Promise<Buffer | null>;
  /** Succeeds if no file exists at `path`. */
  deleteFile: (path: string) => Promise<void>;
  /** Deletes every file below `directory`, which has no trailing slash: `users/u1` leaves `users/u10` untouched. */
  deleteDirectory: (directory: string) => Promise<void>;
}
