export function formatBlockConsequence(firstName: string): string {
  return `Any request or date between you is cancelled, your chat closes and you lose sight of each other’s photos. ${firstName} isn’t told that you blocked them. Unblocking brings none of it back.`;
}
