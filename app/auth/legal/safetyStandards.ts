import { SUPPORT_EMAIL } from "@/constants/supportEmail";

import type { LegalDocument } from "./LegalDocument";

export const SAFETY_STANDARDS: LegalDocument = {
  title: "Safety standards",
  summary: "You can leave any date, at any time, for any reason. If you’re in danger, call the emergency services.",
  sections: [
    {
      heading: "What we expect",
      paragraphs: [
        "Be who you say you are. Take no for an answer. Treat your date and the venue’s staff with respect, and cancel early if you can’t come.",
      ],
    },
    {
      heading: "What isn’t allowed",
      paragraphs: [
        "Harassment, threats, stalking, hate, violence, or anything sexual without consent.",
        "Pretending to be someone else, asking for money, selling, advertising, or sharing another member’s photos, messages or details without their permission.",
      ],
    },
    {
      heading: "Adults only",
      paragraphs: [
        "Nobody under 18 may use Candlelit. Child sexual abuse and exploitation are forbidden in every form. We suspend the accounts involved and report them to the authorities. If you think a member is under 18, report them.",
      ],
    },
    {
      heading: "Before your date",
      paragraphs: [
        "Every date is at a public venue that we’ve reviewed. We don’t check members’ identities or backgrounds, so use your own judgement.",
        "Tell a friend where you’ll be: Share, on your date, sends the venue, the time and your date’s first name. Arrange your own way there and home.",
      ],
    },
    {
      heading: "At the table",
      paragraphs: [
        "Keep your drink and your phone with you, and your address to yourself until you’re ready. Never send money.",
        "If something feels wrong, speak to the staff or leave. The shield on your date lets you report, block or dial the emergency number.",
      ],
    },
    {
      heading: "Blocking",
      paragraphs: [
        "Blocking cancels your requests and upcoming dates with that person, closes your chat and ends their access to your photos. To them it looks like an ordinary cancellation. Unblocking brings none of that back.",
      ],
    },
    {
      heading: "Reporting",
      paragraphs: [
        "You can report a member wherever you see them, including past dates and closed chats. We keep a copy of what you report, even if they unsend it afterwards. A reviewer reads it and can suspend the account. They’re never told who reported them.",
        `Reports aren’t an emergency service. For any other safety concern, write to ${SUPPORT_EMAIL}.`,
      ],
    },
  ],
};
