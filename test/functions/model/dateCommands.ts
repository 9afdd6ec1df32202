import { randomUUID } from "node:crypto";

import { hasCheckedIn, isCheckInOpen } from "@/domain/dateRules";
import { createMessage } from "@/test/factories/messages";
import { runAction } from "@/test/support/runAction";

import { buildCall, buildMemberCalls, type Call, type Command, defineCommand } from "./Command";

function defineFeedback(weight: number, met: boolean): Command {
  return defineCommand(weight, ({ dates }, selectTargets) =>
    selectTargets(dates, ({ status }) => status === "checkedIn" || (!met && status === "completed")).flatMap((date) =>
      buildMemberCalls(date, "submitFeedback", { dateId: date.id, met, rating: 4, again: true, notes: "" }),
    ),
  );
}

/** From check-in to the chat. */
export const DATE_COMMANDS: Record<string, Command> = {
  draftOpeners: defineCommand(4, ({ dates, nowMs }, selectTargets) =>
    selectTargets(dates, ({ status }) => status === "confirmed" || status === "checkedIn").map(
      ({ id, memberIds: [userId] }): Call => ({
        ...buildCall(userId, "draftOpeners", { dateId: id, draftId: randomUUID() }),
        updateModel: ({ openerUses }) => openerUses.push({ userId, usedAt: nowMs }),
      }),
    ),
  ),

  setRunningLate: defineCommand(1, ({ dates }, selectTargets) =>
    selectTargets(dates, ({ status }) => status === "confirmed").flatMap((date) =>
      buildMemberCalls(date, "setRunningLate", { dateId: date.id, minutes: 10 }),
    ),
  ),

  checkIn: defineCommand(60, ({ dates, nowMs }, selectTargets) =>
    selectTargets(dates, (date) => isCheckInOpen(date, nowMs)).flatMap((date) =>
      selectTargets(date.memberIds, (userId) => !hasCheckedIn(date, userId)).map((userId): Call => ({
        description: `${userId} dateId=${date.id}`,
        async executeCall({ server }) {
          const { code } = await runAction(server, date.venueId, "getTableCode", {});
          await runAction(server, userId, "checkIn", { dateId: date.id, code });
        },
      })),
    ),
  ),

  confirmMeeting: defineFeedback(12, true),
  denyMeeting: defineFeedback(0.5, false),

  // Clients write messages themselves, and the security rules accept one while its conversation is open.
  sendMessage: defineCommand(3, ({ conversations }) =>
    conversations
      .filter(({ open }) => open)
      .flatMap(({ id, memberIds }) =>
        memberIds.map((senderId): Call => ({
          description: `${senderId} conversationId=${id}`,
          isCumulative: true,
          executeCall: ({ server }) => createMessage(server, id, senderId, "Hello"),
        })),
      ),
  ),
};
