import { isDeepStrictEqual } from "node:util";

import type { MemberIds } from "@/domain/models/pair";
import { getPairId } from "@/domain/pairs";
import { getOtherUserId } from "@/domain/participants";
import { canViewPhoto } from "@/functions/src/photos/canViewPhoto";

import type { Model, Simulation } from "./Simulation";
import { isAccountActive, type State } from "./State";

/** Records a meeting for each newly completed date, unless one of its members is blocking the other. */
export function recordMeetings({ dates }: State, { blocks, completedDateIds, metPairIds }: Model): void {
  for (const { id, memberIds } of dates.filter(({ status }) => status === "completed")) {
    const pairId = getPairId(memberIds);
    const isBlocked = blocks.some(({ blockerId, blockedId }) => getPairId([blockerId, blockedId]) === pairId);
    if (!completedDateIds.has(id) && !isBlocked) {
      metPairIds.add(pairId);
    }
    completedDateIds.add(id);
  }
}

function isAccessExpected(state: State, { metPairIds }: Model, memberIds: MemberIds): boolean {
  const areBothActive = memberIds.every((userId) => isAccountActive(state, userId));
  return areBothActive && metPairIds.has(getPairId(memberIds));
}

export function assertChatNeedsMeeting(state: State, model: Model): void {
  const openConversations = state.conversations.filter(({ open }) => open);

  expect(openConversations.filter(({ memberIds }) => !isAccessExpected(state, model, memberIds))).toEqual([]);
}

function listPairDocuments({ users, pairs, dates }: State, memberIds: MemberIds): unknown[] {
  const sharedDocuments = [...pairs, ...dates].filter((item) => getPairId(item.memberIds) === getPairId(memberIds));
  return [...users.filter(({ id }) => memberIds.includes(id)), ...sharedDocuments];
}

/** Asks the authorization check of `getPhoto` about the active members of each pair that the last step changed. */
export async function assertPhotosNeedMeeting({ server, model }: Simulation, previousState: State, state: State) {
  const changedPairs = state.pairs.filter(
    ({ memberIds }) =>
      !isDeepStrictEqual(listPairDocuments(previousState, memberIds), listPairDocuments(state, memberIds)),
  );
  for (const pair of changedPairs) {
    for (const userId of pair.memberIds.filter((memberId) => isAccountActive(state, memberId))) {
      const locator = { kind: "profile", parentId: getOtherUserId(pair, userId), photoId: "photo" } as const;
      const canView = await canViewPhoto(server, { userId, isReviewer: false }, locator);

      expect({ pair, canView }).toEqual({ pair, canView: isAccessExpected(state, model, pair.memberIds) });
    }
  }
}
