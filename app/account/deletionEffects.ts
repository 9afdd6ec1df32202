import type { AccountStage } from "@/domain/accountStage";

interface DeletionEffects {
  immediate: string;
  erased: string;
  kept: string;
}

const SUSPENSION_NOTE =
  "If an account is suspended, we keep a scrambled form of its email or number so that the suspension holds.";

const DEFAULT_EFFECTS: DeletionEffects = {
  immediate: "Your account closes, and everything Candlelit has saved on this phone is removed.",
  erased: "We erase your details and everything you’ve written or uploaded.",
  kept: `What other people wrote themselves, order totals, reports and review decisions, none of it linked to you. ${SUSPENSION_NOTE}`,
};

const EFFECTS_BY_STAGE: Partial<Record<AccountStage, DeletionEffects>> = {
  member: {
    immediate:
      "Your profile disappears and your chats close. Requests and upcoming dates are cancelled, and we tell the other person and the venue.",
    erased: "We erase your profile, photos, messages and feedback, and everything your companion knows about you.",
    kept: `Other members’ own messages and feedback, venues’ order totals, reports and review decisions, none of it linked to you. ${SUSPENSION_NOTE}`,
  },
  venue: {
    immediate: "Your listing disappears. Upcoming bookings are cancelled, and we tell your guests.",
    erased: "We erase your details, listing, cover photo, tables and menu.",
    kept: `The times of guests’ past dates, their order totals and review decisions, without your name. ${SUSPENSION_NOTE}`,
  },
  coach: {
    immediate: "Your profile and articles disappear from Community.",
    erased: "We erase your details, profile and articles.",
    kept: `Review decisions, with nothing that links them to you. ${SUSPENSION_NOTE}`,
  },
};

export function getDeletionEffects(stage: AccountStage): DeletionEffects {
  return EFFECTS_BY_STAGE[stage] ?? DEFAULT_EFFECTS;
}
