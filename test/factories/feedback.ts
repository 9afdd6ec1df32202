import type { FeedbackAnswers } from "@/domain/actions/feedbackActions";

import { runAction } from "../support/runAction";
import type { TestServer } from "../support/TestServer";

/** By default the two met, the rating is 5 and there are no notes. */
export async function submitFeedback(
  server: TestServer,
  userId: string,
  dateId: string,
  overrides: Partial<FeedbackAnswers> = {},
): Promise<void> {
  await runAction(server, userId, "submitFeedback", {
    dateId,
    met: true,
    rating: 5,
    again: true,
    notes: "",
    ...overrides,
  });
}
