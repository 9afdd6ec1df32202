import fc from "fast-check";
import { logger } from "firebase-functions";

import { SECOND_MS } from "@/domain/time";
import { clearEmulatorProject } from "@/test/support/clearEmulatorProject";
import { setUpTestServer } from "@/test/support/setUpTestServer";
import { START_TIME_MS } from "@/test/support/startTime";

import { runSequence, stepArbitrary } from "./runSequence";
import { createSimulation } from "./Simulation";

const SEQUENCE_LENGTH = 250;
const STEP_COUNT = Number(process.env.MODEL_STEP_COUNT ?? SEQUENCE_LENGTH);
const SEED = Number(process.env.MODEL_SEED ?? 2);

/** Without these, some invariants hold trivially. If a change of behaviour makes the default run miss one, change `SEED`. */
const REQUIRED_LABELS = [
  "date:completed",
  "date:cancelled",
  "order:paid",
  "order:refunded",
  "sendMessage:fulfilled",
  "blockUser:fulfilled",
  "suspendUser:fulfilled",
  "requestDeletion:fulfilled",
  "slotTaken",
  "quotaExceeded",
  "paymentUnconfirmed",
];

const server = setUpTestServer();

describe("random sequences of actions, jobs and faults", () => {
  it(
    `keep every invariant for ${STEP_COUNT} steps with seed ${SEED}`,
    async () => {
      // The server logs each injected payment fault.
      jest.spyOn(logger, "error").mockImplementation();
      const sequenceArbitrary = fc.array(stepArbitrary, { minLength: SEQUENCE_LENGTH, maxLength: SEQUENCE_LENGTH });
      const reachedLabels: string[] = [];

      // A step's meaning depends on every earlier step, so shrinking cannot shorten a failure. The error has a trace.
      for (const steps of fc.sample(sequenceArbitrary, {
        seed: SEED,
        numRuns: Math.ceil(STEP_COUNT / SEQUENCE_LENGTH),
      })) {
        await clearEmulatorProject(server.projectId);
        server.clock.setTime(START_TIME_MS);
        reachedLabels.push(...(await runSequence(await createSimulation(server), steps)));
      }

      expect(REQUIRED_LABELS.filter((label) => !reachedLabels.includes(label))).toEqual([]);
    },
    STEP_COUNT * SECOND_MS,
  );
});
