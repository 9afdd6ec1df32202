import type { IconName } from "@/components/Icon";
import type { Tone } from "@/constants/tones";
import type { Slot } from "@/domain/models/slot";

const NO_BREAK_SPACE = "\u00A0";

export const SLOT_STATES: Record<Slot["state"], { label: string; tone: Tone; icon: IconName }> = {
  open: { label: "Open", tone: "neutral", icon: "ellipse-outline" },
  held: { label: "Held", tone: "primary", icon: "hourglass-outline" },
  booked: { label: "Booked", tone: "success", icon: "checkmark-circle" },
};

/** "4 open · 1 held · 1 booked". A state with no slot is omitted. */
export function formatSlotTotals(slots: Slot[]): string {
  const totals = Object.entries(SLOT_STATES).flatMap(([state, { label }]) => {
    const slotCount = slots.filter((slot) => slot.state === state).length;
    return slotCount === 0 ? [] : [`${slotCount}${NO_BREAK_SPACE}${label.toLowerCase()}`];
  });
  return totals.join(" · ");
}
