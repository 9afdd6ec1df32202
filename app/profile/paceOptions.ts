import type { IconName } from "@/components/Icon";
import type { Pace } from "@/domain/options";

export const PACE_OPTIONS: Record<Pace, { label: string; description: string; icon: IconName }> = {
  slow: { label: "Slow", description: "Friendship first, and no hurry.", icon: "moon-outline" },
  steady: { label: "Steady", description: "One good evening at a time.", icon: "flame-outline" },
  quick: { label: "Quick", description: "When it feels right, why wait?", icon: "flash-outline" },
};
