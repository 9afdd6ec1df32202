/** "1 table" or "1,200 tables", for a noun with a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString()} ${noun}${count === 1 ? "" : "s"}`;
}
