import { getCyclicItem } from "./getCyclicItem";

const BACKDROP_COLORS = ["#3F6B62", "#B9683F", "#4B2463", "#34507A", "#8E3B55", "#6B6A3A", "#2F5566"];
const SKIN_COLORS = ["#D9996F", "#F1C6A3", "#8D5638", "#E7B08A", "#5F3A28", "#C1835A"];
const HAIR_COLORS = ["#2A1A14", "#6B3A1E", "#14100F", "#C28A3E", "#9A3F22"];
const CLOTHING_COLORS = ["#1F3350", "#8E1F55", "#F0B25E", "#1F4A43", "#FBEEDD", "#C23F73", "#2A0A1B", "#5B6FC4"];

// The hair behind the head, then the hair in front of it.
const HAIRSTYLES = [
  ["", "M31 50c-4-22 8-30 20-30s22 8 18 30c-3-8-6-13-10-15-8 4-22 2-28 15Z"],
  [
    "M27 52c0-24 10-32 23-32s23 8 23 32l4 40H23Z",
    "M31 52c-1-20 8-28 19-28s20 8 19 28c-8-5-15-12-18-19-4 8-12 15-20 19Z",
  ],
  ["M50 14a29 27 0 1 0 .1 0Z", "M31 47c2-16 10-20 19-20s17 4 19 20c-6-8-12-10-19-10s-13 2-19 10Z"],
  ["M50 8a10 10 0 1 0 .1 0Z", "M31 51c-2-20 8-28 19-28s21 8 19 28c-3-10-10-16-19-17-9 1-16 7-19 17Z"],
  [
    "M26 54c0-26 11-33 24-33s24 7 24 33c0 14-4 19-12 19H38c-8 0-12-5-12-19Z",
    "M31 46c0-16 8-22 19-22s19 6 19 22c-12-4-26-4-38 0Z",
  ],
] as const;

/** Draws a 900 × 1080 JPEG portrait. The same `index` always gives the same picture. */
export async function createPortrait(index: number): Promise<Buffer> {
  const skinColor = getCyclicItem(SKIN_COLORS, index);
  const hairColor = getCyclicItem(HAIR_COLORS, index + Math.floor(index / HAIRSTYLES.length));
  const [backHairPath, frontHairPath] = getCyclicItem(HAIRSTYLES, index);

  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 120" width="900" height="1080">
    <rect width="100" height="120" fill="${getCyclicItem(BACKDROP_COLORS, index)}"/>
    <circle cx="10" cy="${14 + (index % 4) * 9}" r="14" fill="#FFD68F" opacity=".8"/>
    <circle cx="93" cy="${44 - (index % 3) * 12}" r="9" fill="#EE9CC4" opacity=".7"/>
    <path d="${backHairPath}" fill="${hairColor}"/>
    <path d="M8 120c0-26 18-36 42-36s42 10 42 36Z" fill="${getCyclicItem(CLOTHING_COLORS, index)}"/>
    <path d="M43 68h14v17a7 7 0 0 1-14 0Z" fill="${skinColor}"/>
    <path d="M43 68h14v11H43Z" fill="#000" opacity=".12"/>
    <ellipse cx="50" cy="52" rx="19" ry="24" fill="${skinColor}"/>
    <path d="${frontHairPath}" fill="${hairColor}"/>
    <g fill="#2A0A1B"><ellipse cx="42.5" cy="53" rx="1.6" ry="2"/><ellipse cx="57.5" cy="53" rx="1.6" ry="2"/></g>
    <g fill="#EE7FA8" opacity=".3"><circle cx="38" cy="60" r="3.5"/><circle cx="62" cy="60" r="3.5"/></g>
    <path d="M44 64q6 5 12 0" fill="none" stroke="#2A0A1B" stroke-width="1.5" stroke-linecap="round"/>
  </svg>`;
  const { default: sharp } = await import("sharp");
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
