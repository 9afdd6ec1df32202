import type { IconName } from "@/components/Icon";
import type { RequestableRole } from "@/domain/actions/signInActions";

interface RoleDisclosure {
  label: string;
  icon: IconName;
  points: { icon: IconName; title: string; subtitle: string }[];
  /** What pressing the button agrees to. */
  agreement: string;
}

const PARTNER_AGREEMENT = "You accept the terms and the privacy notice.";

export const ROLE_DISCLOSURES: Record<RequestableRole, RoleDisclosure> = {
  member: {
    label: "I’m here to date",
    icon: "heart-outline",
    points: [
      {
        icon: "sparkles-outline",
        title: "Your companion is an AI",
        subtitle:
          "An AI model receives your first name, age, city, values, pace and tastes, your date plans, and what you tell the companion in chat and feedback.",
      },
      {
        icon: "lock-closed-outline",
        title: "Some things it never sees",
        subtitle: "Your photos, your contact details and your messages with other members.",
      },
      {
        icon: "wine-outline",
        title: "You meet before you message",
        subtitle: "Photos clear and chat opens only after a date.",
      },
    ],
    agreement: "You accept the terms and the privacy notice, and agree to this use of AI.",
  },
  venue: {
    label: "I run a venue",
    icon: "storefront-outline",
    points: [
      {
        icon: "shield-checkmark-outline",
        title: "We review every venue",
        subtitle: "Tell us about yours. Members see it once it’s approved.",
      },
      {
        icon: "calendar-outline",
        title: "You choose the tables",
        subtitle: "Offer tables for two when it suits you, and confirm each booking.",
      },
      {
        icon: "lock-closed-outline",
        title: "Guests stay private",
        subtitle: "You see first names and orders, and use them only to host the date.",
      },
    ],
    agreement: PARTNER_AGREEMENT,
  },
  coach: {
    label: "I’m a coach",
    icon: "book-outline",
    points: [
      {
        icon: "shield-checkmark-outline",
        title: "We review every coach",
        subtitle: "Tell us about your work. Members see your profile once it’s approved.",
      },
      {
        icon: "create-outline",
        title: "You write for members",
        subtitle: "Each article is reviewed, then appears in Community under your name.",
      },
      {
        icon: "lock-closed-outline",
        title: "Readers stay private",
        subtitle: "You can’t see or message members.",
      },
    ],
    agreement: PARTNER_AGREEMENT,
  },
};
