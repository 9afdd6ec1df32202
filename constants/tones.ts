import type { ColorName } from "./colors";

export type Tone = "neutral" | "primary" | "accent" | "success" | "danger";

/** `foreground` on `background` suits dark surfaces; `inverse` is the solid fill on `surfaceInverse`. */
export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName; inverse: ColorName }> = {
  neutral: { foreground: "textMuted", background: "neutralTint", inverse: "textInverseMuted" },
  primary: { foreground: "primary", background: "primaryTint", inverse: "primaryInverse" },
  accent: { foreground: "accent", background: "accentTint", inverse: "accentInverse" },
  success: { foreground: "success", background: "successTint", inverse: "successInverse" },
  danger: { foreground: "danger", background: "dangerTint", inverse: "dangerInverse" },
};
