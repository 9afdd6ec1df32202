/** An empty `sum` counts as all zeros. */
export function addDescriptor(sum: number[], descriptor: number[]): number[] {
  return descriptor.map((value, index) => (sum[index] ?? 0) + value);
}

/** The dot product. Against a sum of descriptors, it ranks photos by their mean similarity to all of them. */
export function calculateSimilarity(sum: number[], descriptor: number[]): number {
  return descriptor.reduce((total, value, index) => total + value * (sum[index] ?? 0), 0);
}
