import type { IconName } from "@/components/Icon";
import type { Tone } from "@/constants/tones";
import type { Slot } from "@/domain/models/slot";

export const SLOT_STATES: Record<Slot["state"], { label: string; tone: Tone; icon: IconName }> = {
  open: { label: "Open", tone: "neutral", icon: "ellipse-outline" },
  held: { label: "Held", tone: "primary", icon: "hourglass-outline" },
  booked: { label: "Booked", tone: "success", icon: "checkmark-circle" },
};
