import sharp, { type Sharp } from "sharp";

import { createPortrait } from "@/dev/seed/createPortrait";
import { createPhotoDescriptor } from "@/functions/src/visualRefs/createPhotoDescriptor";
import { calculateSimilarity } from "@/functions/src/visualRefs/descriptors";

import { createPatternPhoto } from "../../support/createPatternPhoto";

async function calculateCosineSimilarity(leftPhoto: Buffer, rightPhoto: Buffer) {
  const [left, right] = await Promise.all([createPhotoDescriptor(leftPhoto), createPhotoDescriptor(rightPhoto)]);
  return calculateSimilarity(left, right) / (Math.hypot(...left) * Math.hypot(...right));
}

describe("createPhotoDescriptor", () => {
  it.each<[string, (image: Sharp) => Sharp]>([
    ["darkened", (image) => image.linear(0.5, 0)],
    ["brightened", (image) => image.linear(0.6, 100)],
    ["inverted", (image) => image.negate()],
    [
      "recoloured",
      (image) =>
        image.recomb([
          [0, 1, 0],
          [0, 0, 1],
          [1, 0, 0],
        ]),
    ],
  ])("is the same for a portrait that is %s", async (_title, transformImage) => {
    const portrait = await createPortrait(1);
    const transformedPortrait = await transformImage(sharp(portrait)).jpeg({ quality: 95 }).toBuffer();

    expect(await calculateCosineSimilarity(portrait, transformedPortrait)).toBeGreaterThan(0.98);
  });

  it("is the same for a light and a dark subject on one background", async () => {
    const lightSubject = await createPatternPhoto("disc", ["#f6d7bd", "#5f8f86"]);
    const darkSubject = await createPatternPhoto("disc", ["#3d2314", "#5f8f86"]);

    expect(await calculateCosineSimilarity(lightSubject, darkSubject)).toBeGreaterThan(0.98);
  });

  it("differs for two compositions in the same colours", async () => {
    const disc = await createPatternPhoto("disc", ["#f6d7bd", "#5f8f86"]);
    const stripes = await createPatternPhoto("stripes", ["#f6d7bd", "#5f8f86"]);

    expect(await calculateCosineSimilarity(disc, stripes)).toBeLessThan(0.3);
  });

  it("is all zeros for a photo of one colour", async () => {
    const descriptor = await createPhotoDescriptor(await createPatternPhoto("disc", ["#808080", "#808080"]));

    expect(new Set(descriptor)).toEqual(new Set([0]));
  });

  it("accepts a greyscale photo", async () => {
    const disc = await createPatternPhoto("disc", ["#ffffff", "#000000"]);
    const greyscaleDisc = await sharp(disc).toColourspace("b-w").jpeg().toBuffer();

    expect(await calculateCosineSimilarity(disc, greyscaleDisc)).toBeGreaterThan(0.98);
  });
});
