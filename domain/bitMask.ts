/** Sets bit `i` if `options[i]` is in `selection`. `options` may have at most 31 entries. */
export function createBitMask<Option>(options: readonly Option[], selection: readonly Option[]): number {
  return options.reduce((mask, option, index) => (selection.includes(option) ? mask | (1 << index) : mask), 0);
}

export function countSetBits(mask: number): number {
  let bitCount = 0;
  // Each iteration clears the lowest set bit.
  for (let remainingBits = mask; remainingBits !== 0; remainingBits &= remainingBits - 1) {
    bitCount++;
  }
  return bitCount;
}
