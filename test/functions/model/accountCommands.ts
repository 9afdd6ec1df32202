import { getPairId } from "@/domain/pairs";
import { getOtherUserId } from "@/domain/participants";

import { buildCall, type Call, type Command, defineCommand } from "./Command";
import { MEMBER_IDS, REVIEWER_ID, VENUE_IDS } from "./Simulation";

const USER_IDS = [...MEMBER_IDS, ...VENUE_IDS];

function buildBlock(blockerId: string, blockedId: string): Call {
  return {
    ...buildCall(blockerId, "blockUser", { userId: blockedId }),
    updateModel(model) {
      model.blocks.push({ blockerId, blockedId });
      model.metPairIds.delete(getPairId([blockerId, blockedId]));
    },
  };
}

function buildUnblock(blockerId: string, blockedId: string): Call {
  return {
    ...buildCall(blockerId, "unblockUser", { userId: blockedId }),
    updateModel(model) {
      model.blocks = model.blocks.filter((block) => block.blockerId !== blockerId || block.blockedId !== blockedId);
    },
  };
}

/** Blocks, reports, suspensions and deletion requests. */
export const ACCOUNT_COMMANDS: Record<string, Command> = {
  blockUser: defineCommand(2.5, ({ pairs }, selectTargets) =>
    selectTargets(pairs, ({ hasMet, liveRequestId }) => hasMet || liveRequestId !== null).flatMap((pair) =>
      pair.memberIds.map((userId) => buildBlock(userId, getOtherUserId(pair, userId))),
    ),
  ),

  unblockUser: defineCommand(3, ({ pairs }) =>
    pairs.flatMap((pair) => pair.blockedBy.map((userId) => buildUnblock(userId, getOtherUserId(pair, userId)))),
  ),

  reportUser: defineCommand(0.5, ({ pairs }) =>
    pairs.map(({ memberIds: [reporterId, userId] }) =>
      buildCall(reporterId, "reportUser", { userId, reason: "other", details: "" }),
    ),
  ),

  suspendUser: defineCommand(1.5, () =>
    USER_IDS.map((userId) => buildCall(REVIEWER_ID, "suspendUser", { userId, reportId: null, reason: "Spam" })),
  ),

  liftSuspension: defineCommand(10, ({ users }, selectTargets) =>
    selectTargets(users, ({ status }) => status === "suspended").map(({ id }) =>
      buildCall(REVIEWER_ID, "liftSuspension", { userId: id }),
    ),
  ),

  // At most one member and one venue leave, so that a sequence can always reach another date.
  requestDeletion: defineCommand(0.6, () =>
    ["gus", "cellar"].map((userId) => buildCall(userId, "requestDeletion", {})),
  ),
};
