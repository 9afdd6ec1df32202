import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { Chip } from "@/components/Chip";
import { ErrorNotice } from "@/components/ErrorNotice";
import { MessageComposer } from "@/components/MessageComposer";
import { spacing } from "@/constants/layout";
import { useIsOnline } from "@/contexts/ConnectivityContext";
import { MAX_COMPANION_MESSAGE_LENGTH } from "@/domain/actions/companionActions";
import { detectSafetyConcern } from "@/domain/safetyConcern";

import { EmergencyHelp } from "./EmergencyHelp";
import type { CompanionComposer } from "./useCompanionComposer";

const LENGTH_ERROR_MESSAGE = `That’s a little long. Keep it to ${MAX_COMPANION_MESSAGE_LENGTH} characters.`;

interface CompanionFooterProps {
  composer: CompanionComposer;
  suggestions: string[];
  /** The body of the member's newest stored message, or an empty string. */
  lastSentBody: string;
}

export function CompanionFooter({ composer, suggestions, lastSentBody }: CompanionFooterProps): ReactElement {
  const isOnline = useIsOnline();
  const { draft, setDraft, sendMessage, pendingBody, isSending, error } = composer;
  const concern = detectSafetyConcern(draft) ?? detectSafetyConcern(pendingBody ?? lastSentBody);
  const showsSuggestions = draft === "" && concern === null;

  return (
    <>
      {concern !== null && <EmergencyHelp concern={concern} />}
      <ErrorNotice error={error} />
      {showsSuggestions && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.suggestions}
          contentContainerStyle={styles.suggestionsContent}
        >
          {suggestions
            .filter((suggestion) => suggestion !== lastSentBody)
            .map((suggestion) => (
              <Chip
                key={suggestion}
                label={suggestion}
                isDisabled={isSending || !isOnline}
                onPress={() => sendMessage(suggestion)}
              />
            ))}
        </ScrollView>
      )}
      <MessageComposer
        value={draft}
        onChangeText={setDraft}
        onSend={() => sendMessage(draft)}
        placeholder="Tell me anything"
        errorMessage={draft.trim().length > MAX_COMPANION_MESSAGE_LENGTH ? LENGTH_ERROR_MESSAGE : undefined}
        isPending={isSending}
        isSendDisabled={!isOnline}
      />
    </>
  );
}

const styles = StyleSheet.create({
  suggestions: { flexGrow: 0, marginHorizontal: -spacing.screen, marginBottom: spacing.xs },
  suggestionsContent: { gap: spacing.sm, paddingHorizontal: spacing.screen },
});
