import fc from "fast-check";

import { trackWrites } from "@/test/support/documentTracking";
import { listOutcomes } from "@/test/support/listOutcomes";

import { ACCOUNT_COMMANDS } from "./accountCommands";
import { BOOKING_COMMANDS } from "./bookingCommands";
import type { Call, SelectTargets } from "./Command";
import { DATE_COMMANDS } from "./dateCommands";
import { assertInvariants } from "./invariants";
import { assertChatNeedsMeeting, assertPhotosNeedMeeting, recordMeetings } from "./meetingAccess";
import { ORDER_COMMANDS } from "./orderCommands";
import type { Simulation } from "./Simulation";
import { getState, isAccountActive, type State } from "./State";
import { TIME_COMMANDS } from "./timeCommands";

const COMMANDS = { ...BOOKING_COMMANDS, ...DATE_COMMANDS, ...ORDER_COMMANDS, ...ACCOUNT_COMMANDS, ...TIME_COMMANDS };

interface Step {
  /** In [0, 1), like `callFraction`. The two select among the calls that the current state offers. */
  commandFraction: number;
  callFraction: number;
  /** Lets the call target a document in any state, and come from an inactive account. */
  isStale: boolean;
  isRepeated: boolean;
}

// `fc.double` is uniform over bit patterns, so almost all of its values in this range are near 0.
const fractionArbitrary = fc.noBias(fc.nat(9999)).map((value) => value / 10_000);

export const stepArbitrary: fc.Arbitrary<Step> = fc.record({
  commandFraction: fractionArbitrary,
  callFraction: fractionArbitrary,
  isStale: fractionArbitrary.map((fraction) => fraction < 0.12),
  isRepeated: fractionArbitrary.map((fraction) => fraction < 0.15),
});

function selectCall(state: State, { commandFraction, callFraction, isStale }: Step): Call & { commandName: string } {
  const selectTargets: SelectTargets = (items, isSuitable) => (isStale ? items : items.filter(isSuitable));
  const hasActiveCaller = ({ callerId }: Call) => !callerId || isAccountActive(state, callerId);
  const candidates = Object.entries(COMMANDS).flatMap(([commandName, { weight, listCalls }]) => {
    const calls = selectTargets(listCalls(state, selectTargets), hasActiveCaller);
    const call = calls[Math.floor(callFraction * calls.length)];
    return call === undefined ? [] : [{ ...call, commandName, weight }];
  });

  let remainingWeight = commandFraction * candidates.reduce((total, { weight }) => total + weight, 0);
  for (const candidate of candidates) {
    remainingWeight -= candidate.weight;
    if (remainingWeight < 0) {
      return candidate;
    }
  }
  throw new Error(`No command at commandFraction=${commandFraction}`);
}

/** Returns "fulfilled" or the reason of an `ActionError`. Any other error fails the test. */
async function applyCall(simulation: Simulation, call: Call): Promise<string> {
  const { firestore } = simulation.server;
  const { result, writtenPaths } = await trackWrites(() =>
    listOutcomes([Promise.resolve(call.executeCall(simulation))]),
  );

  const writtenRefs = writtenPaths.map((path) => firestore.doc(path));
  for (const snapshot of writtenRefs.length === 0 ? [] : await firestore.getAll(...writtenRefs)) {
    const document = snapshot.data();
    if (document === undefined) {
      simulation.documentsByPath.delete(snapshot.ref.path);
    } else {
      simulation.documentsByPath.set(snapshot.ref.path, document);
    }
  }
  return String(result);
}

function listStatusLabels({ requests, dates, orders }: State): string[] {
  return Object.entries({ request: requests, date: dates, order: orders }).flatMap(([kind, documents]) =>
    documents.map(({ status }) => `${kind}:${status}`),
  );
}

/** Checks every invariant after each of `steps`. Returns a label for each outcome and status that occurred. */
export async function runSequence(simulation: Simulation, steps: Step[]): Promise<Set<string>> {
  const { server, model } = simulation;
  const labels: string[] = [];
  const trace: string[] = [];

  try {
    for (const step of steps) {
      // Distinct creation times give the documents a reproducible order.
      server.clock.advanceTime({ milliseconds: 1 });
      const previousState = getState(simulation);
      const call = selectCall(previousState, step);
      trace.push(`\n${call.commandName} ${call.description}`);

      const outcome = await applyCall(simulation, call);
      trace.push(`-> ${outcome}`);
      const state = getState(simulation);
      labels.push(outcome, `${call.commandName}:${outcome}`, ...listStatusLabels(state));
      if (outcome === "fulfilled") {
        call.updateModel?.(model);
      }
      recordMeetings(state, model);

      assertInvariants(state, model);
      assertChatNeedsMeeting(state, model);
      await assertPhotosNeedMeeting(simulation, previousState, state);
      if (step.isRepeated && !call.isCumulative) {
        const expectedDocuments = Object.fromEntries(simulation.documentsByPath);
        trace.push(`-> ${await applyCall(simulation, call)} when repeated`);
        expect(Object.fromEntries(simulation.documentsByPath)).toEqual(expectedDocuments);
      }
    }
  } catch (cause) {
    throw new Error(`The last of these steps failed: ${trace.join(" ")}`, { cause });
  }
  return new Set(labels);
}
