const RATING_LABELS = ["Not for me", "So-so", "Pleasant", "Really good", "Wonderful"];

export const RATINGS = RATING_LABELS.map((_, index) => index + 1);

export function getRatingLabel(rating: number): string {
  return RATING_LABELS[rating - 1] ?? "";
}
