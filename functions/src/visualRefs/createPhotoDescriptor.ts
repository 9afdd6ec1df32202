const IMAGE_SIZE_PX = 48;
const CHANNEL_COUNT = 3;
const GRID_SIZE = 3;
const ORIENTATION_COUNT = 4;
const DESCRIPTOR_NORM = 1000;

interface Gradient {
  binIndex: number;
  magnitude: number;
}

/** Takes the gradient of the channel that changes most, so that an edge counts whatever its colours. */
function calculateGradient(pixels: Buffer, x: number, y: number): Gradient {
  const rowLength = IMAGE_SIZE_PX * CHANNEL_COUNT;
  let magnitude = 0;
  let angle = 0;
  for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
    const offset = y * rowLength + x * CHANNEL_COUNT + channel;
    const deltaX = pixels.readUInt8(offset + CHANNEL_COUNT) - pixels.readUInt8(offset - CHANNEL_COUNT);
    const deltaY = pixels.readUInt8(offset + rowLength) - pixels.readUInt8(offset - rowLength);
    if (Math.hypot(deltaX, deltaY) > magnitude) {
      magnitude = Math.hypot(deltaX, deltaY);
      angle = Math.atan2(deltaY, deltaX);
    }
  }

  // The orientation is modulo 180 degrees, which discards which side of the edge is darker.
  const orientationIndex = Math.round((angle / Math.PI + 1) * ORIENTATION_COUNT) % ORIENTATION_COUNT;
  const rowIndex = Math.floor((y * GRID_SIZE) / IMAGE_SIZE_PX);
  const columnIndex = Math.floor((x * GRID_SIZE) / IMAGE_SIZE_PX);
  return { binIndex: (rowIndex * GRID_SIZE + columnIndex) * ORIENTATION_COUNT + orientationIndex, magnitude };
}

function calculateMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** An edge is a gradient above the image's mean. Each counts once, so that its contrast carries no weight. */
function buildEdgeHistogram(pixels: Buffer): number[] {
  const gradients: Gradient[] = [];
  for (let y = 1; y < IMAGE_SIZE_PX - 1; y++) {
    for (let x = 1; x < IMAGE_SIZE_PX - 1; x++) {
      gradients.push(calculateGradient(pixels, x, y));
    }
  }

  const meanMagnitude = calculateMean(gradients.map(({ magnitude }) => magnitude));
  const edges = gradients.filter(({ magnitude }) => magnitude > meanMagnitude);
  const binCount = GRID_SIZE * GRID_SIZE * ORIENTATION_COUNT;
  return Array.from({ length: binCount }, (_, index) => edges.filter(({ binIndex }) => binIndex === index).length);
}

/** Returns integers, so that a descriptor can be added to a sum and subtracted from it without rounding error. */
function normalizeHistogram(histogram: number[]): number[] {
  const meanCount = calculateMean(histogram);
  const deviations = histogram.map((edgeCount) => edgeCount - meanCount);
  const norm = Math.hypot(...deviations);
  return deviations.map((deviation) => (norm === 0 ? 0 : Math.round((DESCRIPTOR_NORM * deviation) / norm)));
}

/**
 * Describes where the edges of a photo lie (composition) and which way they run (texture). The result holds no
 * brightness or colour, and no face is detected. Pass the `originalBuffer` of `createPhotoVariants`.
 */
export async function createPhotoDescriptor(jpegBuffer: Buffer): Promise<number[]> {
  const { default: sharp } = await import("sharp");
  const pixels = await sharp(jpegBuffer)
    .resize(IMAGE_SIZE_PX, IMAGE_SIZE_PX, { fit: "fill" })
    .toColourspace("srgb")
    .removeAlpha()
    .raw()
    .toBuffer();
  return normalizeHistogram(buildEdgeHistogram(pixels));
}
