export type SafetyConcern = "selfHarm" | "danger";

const SELF_HARM_PATTERNS = [
  /\bsuicid/,
  /\bself[ -]?harm/,
  /\boverdos/,
  /\b(kill|killing|hurt|hurting|harm|harming|cut|cutting|hang|hanging) myself\b/,
  /\b(end|ending|take|taking) my (own )?life\b/,
  /\b(end|ending) it all\b/,
  /\b(want to|wanna) die\b/,
  /\b(better off|wish i (was|were)) dead\b/,
  /\b(dont|do not) want to (be alive|wake up|(live|be here) any ?more)\b/,
  /\b(no (reason|point) (to|in) (live|living)|nothing to live for)\b/,
];

const DANGER_PATTERNS = [
  /\b(unsafe|in danger|not safe)\b/,
  /\b(dont|do not|didnt|did not|not) feel(ing)? safe\b/,
  /\b(following|followed|stalking|stalked|threatening|threatened|attacked|grabbed|choked|hitting) me\b/,
  /\bbeing (followed|stalked|threatened|attacked)\b/,
  /\b(he|she|they) (just )?(hit|punched|slapped) me\b/,
  /\b(going to|gonna|will|might|tried to|trying to|threatened to) (hurt|kill) me\b/,
  /\b(wont|will not) let me (leave|go)\b/,
  /\b(spiked|drugged|something in my drink)\b/,
  /\b(rape|raped|assault|assaulted|abused|abusive|abusing)\b/,
  /\bhas (got )?a (knife|gun|weapon)\b/,
  /\b(scared|afraid|fear) for my (life|safety)\b/,
];

/**
 * Matches English phrases only, and prefers a false positive to a false negative. The app and the server both run it,
 * so that emergency help needs neither a connection nor the language model.
 */
export function detectSafetyConcern(text: string): SafetyConcern | null {
  const normalizedText = text.toLowerCase().replace(/['’]/g, "").replace(/\s+/g, " ");
  if (SELF_HARM_PATTERNS.some((pattern) => pattern.test(normalizedText))) {
    return "selfHarm";
  }
  return DANGER_PATTERNS.some((pattern) => pattern.test(normalizedText)) ? "danger" : null;
}
