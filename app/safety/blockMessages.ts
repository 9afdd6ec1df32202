export const BLOCK_CONSEQUENCE =
  "Any request or date between you is cancelled, your chat closes and your photos are hidden from each other. They aren’t told, and unblocking brings none of it back.";
