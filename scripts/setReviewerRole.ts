import { parseArgs } from "node:util";

import { initializeApp } from "firebase-admin/app";

import { createDatabaseContext } from "@/functions/src/core/context";
import { grantReviewerRole, revokeReviewerRole } from "@/functions/src/review/reviewerRole";

const USAGE = "Usage: npm run reviewer -- <grant|revoke> <email or phone> --project <Firebase project id>";

/** Authenticates with the operator's Application Default Credentials. */
async function setReviewerRole(): Promise<void> {
  const { positionals, values } = parseArgs({ allowPositionals: true, options: { project: { type: "string" } } });
  const [command, contact] = positionals;
  if ((command !== "grant" && command !== "revoke") || contact === undefined || values.project === undefined) {
    throw new Error(USAGE);
  }

  const context = createDatabaseContext(initializeApp({ projectId: values.project }));
  if (command === "grant") {
    await grantReviewerRole(context, contact, Date.now());
    console.log(`Granted the reviewer role to ${contact}`);
  } else {
    await revokeReviewerRole(context, contact);
    console.log(`Revoked the reviewer role of ${contact}`);
  }
}

setReviewerRole().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
