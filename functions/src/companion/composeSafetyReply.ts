import { getEmergencyNumber } from "../../../domain/emergencyNumbers";
import type { SafetyConcern } from "../../../domain/safetyConcern";

/** The fixed reply to a message about self-harm or danger. */
export function composeSafetyReply(concern: SafetyConcern, countryCode: string): string {
  const emergencyNumber = getEmergencyNumber(countryCode);
  switch (concern) {
    case "selfHarm":
      return `I’m so sorry you’re feeling this way, and I’m glad you said it. I’m an AI, and you deserve a person right now. If you might hurt yourself, please call ${emergencyNumber}. A crisis line or someone you trust will want to hear from you too.`;
    case "danger":
      return `Your safety comes first. If you’re in danger or hurt, call ${emergencyNumber} now. At a venue, go to the staff and stay near other people. You never owe anyone the rest of a date, and you can report or block them once you’re safe.`;
  }
}
