import type { ArticleContent } from "@/domain/models/coach";
import {
  createApprovedArticle,
  createApprovedCoach,
  createPendingArticle,
  createPendingCoach,
  createPendingVenue,
  createReviewer,
} from "@/test/factories/partners";
import type { TestServer } from "@/test/support/TestServer";

import { TEST_LOGINS } from "../testLogins";

const APPROVED_ARTICLES: Partial<ArticleContent>[] = [
  {
    title: "Getting home safely, without a fuss",
    topic: "safety",
    body: "A little planning lets you stop thinking about it and enjoy the evening.\n\n## Before you leave\n\n- Share the venue and the time with a friend\n- Make your own way there and back\n- Charge your phone\n\n> You can leave at any point, and you don’t owe anyone a reason.",
  },
  {
    title: "Nerves mean it matters",
    topic: "confidence",
    body: "A racing heart on the way to the table is your body getting ready, **not a warning**. The other person has one too.\n\n## In the last ten minutes\n\n- Walk the final street slowly\n- Breathe out for longer than you breathe in\n- Pick one thing you would like to learn about them\n\nAnd if it shows, say so. *I’m a bit nervous* has started a great many good evenings.",
  },
  {},
];

const PENDING_ARTICLE: ArticleContent = {
  title: "How to ask for a second date",
  topic: "relationships",
  body: "Ask within two days, and make it easy to answer.\n\n## What to send\n\n- One thing you enjoyed\n- One idea, with a day attached\n\nIf the answer is no, thank them and mean it. A clear no is a kindness, and you asked well.",
};

/** Creates the reviewer, a coach with articles, and one submission in each review queue. */
export async function seedPartners(server: TestServer): Promise<void> {
  const reviewerId = await createReviewer(server, { userId: TEST_LOGINS.reviewer.userId });
  const coachId = await createApprovedCoach(server, { userId: TEST_LOGINS.coach.userId, reviewerId });
  for (const content of APPROVED_ARTICLES) {
    await createApprovedArticle(server, coachId, { ...content, reviewerId });
  }

  await createPendingArticle(server, coachId, PENDING_ARTICLE);
  await createPendingVenue(server, { name: "Bodega Norte" });
  await createPendingCoach(server, {
    name: "Daniel Reyes",
    headline: "Dating again after a long relationship",
    topics: ["confidence", "relationships"],
    bio: "I started again at forty-four, badly, and then trained to help other people do it better. I work with one person at a time.",
    credentials: "Diploma in Relationship Coaching. Six years in practice.",
  });
}
