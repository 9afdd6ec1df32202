export const colors = {
  background: "#1C0713",
  surface: "#2E0E20",
  surfaceRaised: "#460B2A",
  surfaceAccent: "#6E1944",
  surfaceInverse: "#FBEEDD",
  divider: "#4A1F37",
  dividerInverse: "#D9BFB0",
  border: "#9A5F7C",
  text: "#FFEFE2",
  textMuted: "#D2AEBB",
  placeholder: "#AD8798",
  textInverse: "#2A0A1B",
  textInverseMuted: "#74505F",
  primary: "#F0B25E",
  accent: "#EE9CC4",
  success: "#8FD6AE",
  danger: "#FF9C8F",

  // Status colours that keep their contrast on `surfaceInverse`.
  primaryInverse: "#7A4A0B",
  accentInverse: "#8E1F55",
  successInverse: "#1F5C3F",
  dangerInverse: "#9C2B1E",

  // Translucent fills and outlines.
  primaryTint: "rgba(240, 178, 94, 0.15)",
  primaryOutline: "rgba(240, 178, 94, 0.4)",
  accentTint: "rgba(238, 156, 196, 0.15)",
  successTint: "rgba(143, 214, 174, 0.15)",
  dangerTint: "rgba(255, 156, 143, 0.15)",
  neutralTint: "rgba(255, 239, 226, 0.08)",
  scrim: "rgba(15, 3, 10, 0.72)",
  transparent: "transparent",
} as const;

export type ColorName = keyof typeof colors;

/** Colours that only the illustrations use. */
export const illustrationColors = {
  wood: "#B9683F",
  woodDark: "#8A4A2B",
  wine: "#C23F73",
  blush: "#EE7FA8",
  flame: "#FFD68F",
  flameCore: "#FFE0A8",
  glowCenter: "#FFC978",
  glowEdge: "#F0905E",
  paperShade: "#E6CDB4",
  shadow: "#0F030A",
  wall: "#5A1238",
  skyTop: "#120C33",
  skyMiddle: "#4B2463",
  skyHorizon: "#C2577B",
  buildingNear: "#261540",
  buildingFar: "#1B1034",
  green: "#3F8F7B",
  greenDark: "#1F4A43",
  blue: "#5B6FC4",
  blueDark: "#232858",
} as const;
