import sharp from "sharp";

import { createPortrait } from "@/dev/seed/createPortrait";
import { createPhotoVariants } from "@/functions/src/photos/createPhotoVariants";

/** Draws a greyscale image in which a pixel is white where `isWhite` holds, and black elsewhere. */
function drawImage(width: number, height: number, isWhite: (x: number) => boolean) {
  const pixels = Uint8Array.from({ length: width * height }, (_, index) => (isWhite(index % width) ? 255 : 0));
  return sharp(Buffer.from(pixels), { raw: { width, height, channels: 1 } });
}

function createPlainImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: "grey" } });
}

function decodeDataUri(dataUri: string) {
  return Buffer.from(dataUri.replace("data:image/jpeg;base64,", ""), "base64");
}

/** Returns the brightness (0 to 255) of each pixel in the row at `heightFraction` of the image. */
async function readRow(imageBuffer: Buffer, heightFraction: number) {
  const { data, info } = await sharp(imageBuffer).greyscale().raw().toBuffer({ resolveWithObject: true });
  const offset = Math.floor(info.height * heightFraction) * info.width;
  return [...data.subarray(offset, offset + info.width)];
}

async function createCopies(inputBuffer: Buffer) {
  const { originalBuffer, blurredDataUri } = await createPhotoVariants(inputBuffer);
  return { original: originalBuffer, blurred: decodeDataUri(blurredDataUri) };
}

/** Returns the brightness range across the middle of the blurred copy of `stripePairCount` black and white stripes. */
async function measureBlurredContrast(stripePairCount: number) {
  const stripeWidth = 900 / stripePairCount / 2;
  const stripes = await drawImage(900, 1080, (x) => Math.floor(x / stripeWidth) % 2 === 0)
    .png()
    .toBuffer();
  const row = await readRow((await createCopies(stripes)).blurred, 0.5);
  const middlePixels = row.slice(row.length * 0.3, row.length * 0.7);
  return Math.max(...middlePixels) - Math.min(...middlePixels);
}

describe("createPhotoVariants", () => {
  it("leaves no trace in the blurred copy of detail the size of an eye", async () => {
    expect(await measureBlurredContrast(9)).toBeLessThanOrEqual(3);
  });

  it("keeps large shapes in the blurred copy", async () => {
    expect(await measureBlurredContrast(1)).toBeGreaterThan(200);
  });

  it("keeps the blurred copy under 2 KB", async () => {
    const { blurred } = await createCopies(await createPortrait(1));

    expect(blurred.length).toBeLessThan(2000);
  });

  it.each(["original", "blurred"] as const)("applies EXIF orientation 6 to the %s copy", async (copyName) => {
    // Orientation 6 displays the stored left edge at the top.
    const input = await drawImage(120, 100, (x) => x < 60)
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();

    const copy = (await createCopies(input))[copyName];

    expect(Math.min(...(await readRow(copy, 0.1)))).toBeGreaterThan(240);
    expect(Math.max(...(await readRow(copy, 0.9)))).toBeLessThan(15);
  });

  it.each(["original", "blurred"] as const)(
    "strips the GPS tags of a small file from the %s copy",
    async (copyName) => {
      const gpsTags = { GPSLatitudeRef: "N", GPSLatitude: "51/1 27/1 0/1" };
      const input = await createPlainImage(40, 48).withExif({ IFD3: gpsTags }).jpeg().toBuffer();

      const copy = (await createCopies(input))[copyName];

      expect((await sharp(input).metadata()).exif).toBeDefined();
      expect((await sharp(copy).metadata()).exif).toBeUndefined();
    },
  );

  it("converts a large PNG to a JPEG of at most 1440 pixels", async () => {
    const { original } = await createCopies(await createPlainImage(2880, 2000).png().toBuffer());

    expect(await sharp(original).metadata()).toMatchObject({ format: "jpeg", width: 1440, height: 1000 });
  });

  it.each([
    ["SVG", async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="10" height="10"/>')],
    ["HEIC", async () => Buffer.from("\0\0\0\x18ftypheic\0\0\0\0mif1heic", "latin1")],
    ["a truncated JPEG", async () => (await createPortrait(0)).subarray(0, 5000)],
    ["a JPEG signature alone", async () => Buffer.from("ffd8ffe0", "hex")],
    ["an empty file", async () => Buffer.alloc(0)],
  ])("rejects %s with photoUnreadable", async (_description, createInput) => {
    await expect(createPhotoVariants(await createInput())).rejects.toMatchObject({ reason: "photoUnreadable" });
  });

  it("rejects 50 megapixels with photoTooLarge", async () => {
    const input = await createPlainImage(10_000, 5000).jpeg().toBuffer();

    await expect(createPhotoVariants(input)).rejects.toMatchObject({ reason: "photoTooLarge" });
  });
});
