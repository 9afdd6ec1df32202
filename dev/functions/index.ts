import { initializeApp } from "firebase-admin/app";
import { onCall } from "firebase-functions/https";

import { createServerContext } from "@/functions/src/core/context";
import { createFunctions } from "@/functions/src/createFunctions";

import type { DevCommand } from "../panel/DevPanelState";
import { createDevDependencies } from "../server/createDevDependencies";
import { handleDevCommand } from "../server/handleDevCommand";

const context = createServerContext(initializeApp(), createDevDependencies());

module.exports = {
  ...createFunctions(() => context),
  handleDevCommand: onCall<DevCommand>({ timeoutSeconds: 300 }, ({ auth, data }) =>
    handleDevCommand(context, auth?.uid, data),
  ),
  // The baseline of the latency benchmark: one transaction with one read and one write.
  runTrivialTransaction: onCall(() =>
    context.firestore.runTransaction(async (transaction) => {
      const { ref } = await transaction.get(context.getCollection("rateLimits").doc("baseline"));
      transaction.set(ref, { count: 0, deleteAt: new Date() });
    }),
  ),
};
