import type { PartnerErrorReason } from "@/domain/actions/partnerActions";

export const partnerErrorMessages: Record<PartnerErrorReason, string> = {
  alreadyOnboarded: "This account is already set up. Sign in with another email or number to apply.",
  positionOutsideCity: "The pin is too far from the city you chose. Move the pin, or choose a nearer city.",
  venueRegionLocked:
    "That city has another time zone or currency, which would change your slots and prices. A venue there needs its own account.",
  venueRegionInUse: "That city has another time zone or currency. Remove your slots and menu items, then try again.",
};
