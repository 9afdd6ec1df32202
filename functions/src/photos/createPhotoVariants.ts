import { ActionError } from "../../../domain/ActionError";
import { MAX_PHOTO_EDGE_PX } from "../../../domain/photoUpload";

const MAX_INPUT_PIXEL_COUNT = 25_000_000;

// JPEG and PNG. The check precedes sharp, which would also parse SVG and HEIC.
const ALLOWED_FILE_SIGNATURES = ["ffd8ff", "89504e47"];

// The default Lanczos kernel sharpens edges, which would show as a grid in the blurred copy.
const DOWNSAMPLE_OPTIONS = { width: 10, height: 12, kernel: "mitchell" } as const;
const THUMBNAIL_OPTIONS = { width: 50, height: 60, kernel: "mitchell" } as const;
const ANTI_ALIASING_SIGMA = 1.5;
const BLUR_SIGMA = 2;

interface PhotoVariants {
  originalBuffer: Buffer;
  blurredDataUri: string;
}

function throwUnreadableError(cause: unknown): never {
  throw new ActionError("photoUnreadable", `inputBuffer cannot be decoded: ${String(cause)}`);
}

/** sharp writes no metadata unless it is asked to. */
async function normalizePhoto(inputBuffer: Buffer): Promise<Buffer> {
  const header = inputBuffer.toString("hex", 0, 4);
  if (!ALLOWED_FILE_SIGNATURES.some((signature) => header.startsWith(signature))) {
    throw new ActionError("photoUnreadable", `inputBuffer is neither JPEG nor PNG: header=${header}`);
  }

  const { default: sharp } = await import("sharp");
  const { width, height } = await sharp(inputBuffer).metadata().catch(throwUnreadableError);
  if (width * height > MAX_INPUT_PIXEL_COUNT) {
    throw new ActionError("photoTooLarge", `Too many pixels: width=${width}, height=${height}`);
  }

  return sharp(inputBuffer)
    .autoOrient()
    .resize({ width: MAX_PHOTO_EDGE_PX, height: MAX_PHOTO_EDGE_PX, fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg({ quality: 82 })
    .toBuffer()
    .catch(throwUnreadableError);
}

async function blurPhoto(originalBuffer: Buffer): Promise<string> {
  const { default: sharp } = await import("sharp");
  const thumbnailBuffer = await sharp(originalBuffer)
    .resize(THUMBNAIL_OPTIONS)
    .blur(ANTI_ALIASING_SIGMA)
    .png()
    .toBuffer();
  // A pipeline applies only its last resize, so the downsample that destroys the detail needs one of its own.
  const downsampledBuffer = await sharp(thumbnailBuffer).resize(DOWNSAMPLE_OPTIONS).png().toBuffer();
  const blurredBuffer = await sharp(downsampledBuffer)
    .resize(THUMBNAIL_OPTIONS)
    .blur(BLUR_SIGMA)
    .jpeg({ quality: 94, chromaSubsampling: "4:4:4" })
    .toBuffer();
  return `data:image/jpeg;base64,${blurredBuffer.toString("base64")}`;
}

/**
 * Converts an upload to an upright JPEG with no metadata, and to a blurred copy that holds 120 pixels of information.
 * Rejects with `photoUnreadable` or `photoTooLarge`.
 */
export async function createPhotoVariants(inputBuffer: Buffer): Promise<PhotoVariants> {
  const originalBuffer = await normalizePhoto(inputBuffer);
  return { originalBuffer, blurredDataUri: await blurPhoto(originalBuffer) };
}
