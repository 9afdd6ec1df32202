import { eraseDeletedAccounts } from "@/functions/src/account/eraseDeletedAccounts";
import type { createTestServer } from "@/test/support/createTestServer";
import { dumpDatabase } from "@/test/support/dumpDatabase";
import { runAction } from "@/test/support/runAction";
import type { TestServer } from "@/test/support/TestServer";

/** Requests deletion, and runs the erasure job 7 days later. */
export async function deleteAndErase(server: TestServer, userId: string) {
  await runAction(server, userId, "requestDeletion", {});
  server.clock.advanceTime({ days: 7 });
  await eraseDeletedAccounts(server);
}

/** Returns the location of every document, file and Auth record whose path or content holds one of `identifiers`. */
export async function findOccurrences(server: ReturnType<typeof createTestServer>, identifiers: string[]) {
  const { users } = await server.auth.listUsers();
  const contentByLocation = {
    ...(await dumpDatabase(server.firestore)),
    ...Object.fromEntries([...server.blobStore.files.keys()].map((path) => [`files/${path}`, ""])),
    ...Object.fromEntries(users.map((user) => [`auth/${user.uid}`, JSON.stringify(user)])),
  };
  return Object.entries(contentByLocation)
    .filter(([location, content]) => identifiers.some((identifier) => (location + content).includes(identifier)))
    .map(([location]) => location);
}
