import { deleteApp } from "firebase-admin/app";

import { initializeEmulatorApp } from "@/dev/server/initializeEmulatorApp";
import { createTestProjectId } from "@/dev/server/testProjects";

import { clearEmulatorProject } from "./clearEmulatorProject";
import { createTestServer } from "./createTestServer";

/**
 * Gives a test file an emulator project of its own. Each test starts with no data and new fakes, unless
 * `isSharedByTests` keeps what `beforeAll` created.
 */
export function setUpTestServer({ isSharedByTests = false } = {}) {
  const projectId = createTestProjectId();
  const app = initializeEmulatorApp(projectId);
  const server = { ...createTestServer(app), projectId };

  (isSharedByTests ? afterAll : afterEach)(async () => {
    Object.assign(server, createTestServer(app));
    await clearEmulatorProject(projectId);
  });
  afterAll(async () => {
    await server.firestore.terminate();
    await deleteApp(app);
  });

  return server;
}
