import { randomUUID } from "node:crypto";
import { appendFileSync, mkdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { DATA_DIRECTORY } from "./dataDirectory";

const PROJECT_LIST_PATH = path.join(DATA_DIRECTORY, "test-projects.txt");

/** Returns a new emulator project id, and records it so that the index check can inspect the project's queries. */
export function createTestProjectId(): string {
  const projectId = `demo-test-${randomUUID().slice(0, 8)}`;
  mkdirSync(DATA_DIRECTORY, { recursive: true });
  appendFileSync(PROJECT_LIST_PATH, `${projectId}\n`);
  return projectId;
}

export function listTestProjectIds(): string[] {
  return readFileSync(PROJECT_LIST_PATH, "utf8").trim().split("\n");
}
