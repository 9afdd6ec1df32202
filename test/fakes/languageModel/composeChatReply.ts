import { TRAIT_LABELS } from "@/domain/optionLabels";
import { formatTraitPhrase, listSharedItems } from "@/domain/traitPhrases";
import type { ChatPromptData } from "@/functions/src/companion/prompts/buildChatPrompt";

function suggestSubject({ member, date }: ChatPromptData) {
  const sharedTaste = listSharedItems(member.tastes, date?.otherMember.tastes ?? []).at(-1);
  return date === null || sharedTaste === undefined
    ? "Pick up the last thing they said and ask what they loved about it."
    : `You both love ${formatTraitPhrase(sharedTaste)}, so ask ${date.otherMember.firstName} how that began.`;
}

function describePreferences({ member, memory }: ChatPromptData) {
  const values = member.values.slice(0, 2).map(formatTraitPhrase).join(" and ");
  const [likedTrait] = memory.liked;
  return likedTrait === undefined
    ? `You told me ${values} matter most, so I start there, then look at pace and tastes. After each date I learn a little more.`
    : `You put ${values} first, and “${TRAIT_LABELS[likedTrait]}” stood out after your dates. I look for more of that.`;
}

/** The first entry whose pattern matches the message gives the reply. */
function listReplies(data: ChatPromptData): [RegExp, string][] {
  const otherName = data.date?.otherMember.firstName ?? "your date";
  const venueName = data.date?.venueName ?? "a table for two";
  return [
    [
      /opener|ice.?breaker|chat.?up/i,
      "I keep those for the opener assistant. Open your date and tap “Draft openers”, and I’ll write three.",
    ],
    [
      /\b(human|real person|robot|an ai)\b/i,
      "I’m an AI, not a person. I can still be good company while you think things through.",
    ],
    [
      /breath/i,
      "In through your nose for four. Hold for two. Out slowly for six, and let your shoulders drop. Three more like that.",
    ],
    [
      /\b(wear|outfit|dress)/i,
      `Something you’ve already had a good evening in. For ${venueName}, comfortable beats impressive.`,
    ],
    [/run out|silence|awkward|pause|talk about/i, `A pause is allowed. ${suggestSubject(data)}`],
    [
      /first minute|arriv|greet|say hello/i,
      `Arrive five minutes early and put your phone away. Then all you need is a smile and “You must be ${otherName}”.`,
    ],
    [
      /\b(leave|end it|not feeling)/i,
      "You can leave whenever you like. “Thank you, I’m glad we met, and I’m going to head home” is kind, and it’s enough.",
    ],
    [
      /nerv|anxious|worr|butterfl/i,
      `That only means you care, and ${otherName} may well feel the same. You don’t have to be dazzling, only curious. Which part feels biggest?`,
    ],
    [
      /reject|went badly|didn.t go well|ghost/i,
      "That stings, and it’s fine to let it. One evening says very little about you. What would you want more of next time?",
    ],
    [
      /went well|went great|second date/i,
      "I’m glad. Tell them one thing you enjoyed, and suggest a day. Plain and warm works better than clever.",
    ],
    [/looking for|remember|choose|introduc/i, describePreferences(data)],
    [/thank/i, `Any time, ${data.member.firstName}. Go gently.`],
    [/^(hi|hello|hey)\b/i, `Hello, ${data.member.firstName}. What’s on your mind?`],
    [/\?$/, "There’s no single right answer to that. If a good friend asked you the same, what would you tell them?"],
  ];
}

export function composeChatReply(data: ChatPromptData): string {
  const matchingEntry = listReplies(data).find(([pattern]) => pattern.test(data.message));
  const defaultReply =
    data.message.length % 2 === 0
      ? "That makes sense. What would make it feel a little easier?"
      : "I’m listening. What would a good evening look like for you?";
  return matchingEntry?.[1] ?? defaultReply;
}
