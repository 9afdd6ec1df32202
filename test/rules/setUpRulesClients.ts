import { readFileSync } from "node:fs";

import { initializeTestEnvironment, type RulesTestEnvironment } from "@firebase/rules-unit-testing";
import { type Firestore, setLogLevel } from "firebase/firestore";

import { EMULATOR_PORTS, LOOPBACK_HOST } from "@/dev/emulators";
import type { Role } from "@/domain/models/user";

/** Loads firestore.rules into `projectId`, and returns a function that connects to it as a user, or signed out for null. */
export function setUpRulesClients(projectId: string) {
  let environment: RulesTestEnvironment;

  beforeAll(async () => {
    // The SDK logs every denied write.
    setLogLevel("silent");
    environment = await initializeTestEnvironment({
      projectId,
      firestore: {
        host: LOOPBACK_HOST,
        port: EMULATOR_PORTS.firestore,
        rules: readFileSync("firestore.rules", "utf8"),
      },
    });
  });
  afterAll(() => environment.cleanup());

  return function connectAsUser(userId: string | null, role: Role = "member") {
    const context =
      userId === null ? environment.unauthenticatedContext() : environment.authenticatedContext(userId, { role });
    // The library returns the compat client, which the modular functions accept.
    return context.firestore() as unknown as Firestore;
  };
}
