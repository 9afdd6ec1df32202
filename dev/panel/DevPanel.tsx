import { type ReactElement, useEffect, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Chip } from "@/components/Chip";
import { FieldError } from "@/components/FieldError";
import { Row } from "@/components/Row";
import { Section } from "@/components/Section";
import { spacing } from "@/constants/layout";
import { NOTIFICATION_TEXT } from "@/domain/notificationText";

import type { DevAdapters } from "../createDevAdapters";
import { signInAsUser } from "../signInAsUser";
import { TEST_LOGINS } from "../testLogins";
import type { DevCommand } from "./DevPanelState";
import { useDevPanelState } from "./useDevPanelState";

interface DevPanelProps {
  adapters: DevAdapters;
  /** Called after a control has changed what the app shows. */
  onAppChange?: () => void;
}

export function DevPanel({ adapters: { backend, push }, onAppChange }: DevPanelProps): ReactElement {
  const { state, errorMessage, runCommand } = useDevPanelState(backend);
  const [signedInUserId, setSignedInUserId] = useState<string | null>(null);
  const [pendingCommand, setPendingCommand] = useState<DevCommand | null>(null);
  useEffect(() => backend.subscribeToUserId(setSignedInUserId), [backend]);

  const logins = [...Object.values(TEST_LOGINS), ...(state?.relatedLogins ?? [])].filter(
    (login, index, allLogins) => allLogins.findIndex(({ userId }) => userId === login.userId) === index,
  );
  const pushMessages = push.listDisplayedMessages();

  function renderCommandButton(command: DevCommand, label: string): ReactElement {
    async function handlePress(): Promise<void> {
      setPendingCommand(command);
      await runCommand(command);
      setPendingCommand(null);
      onAppChange?.();
    }
    return (
      <Button
        label={label}
        variant="secondary"
        isPending={pendingCommand === command}
        onPress={() => void handlePress()}
      />
    );
  }

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <AppText variant="heading">Dev panel</AppText>
      <FieldError message={errorMessage ?? undefined} />
      <Section title="Switch account">
        <Row isWrapping>
          {logins.map(({ userId, label }) => (
            <Chip
              key={userId}
              role="radio"
              label={label}
              isSelected={userId === signedInUserId}
              onPress={() => void signInAsUser(backend, userId).then(onAppChange)}
            />
          ))}
        </Row>
      </Section>
      {state?.unseededCity != null && renderCommandButton("seedCity", `Seed ${state.unseededCity}`)}
      {state?.hasConfirmedDate && renderCommandButton("startDateNow", "Start my next date now")}
      <Section title="Sent codes">
        {state?.sentCodes.length === 0 && <AppText color="textMuted">None yet</AppText>}
        {state?.sentCodes.map(({ to, code }) => (
          <AppText key={to + code} selectable>
            <AppText variant="bodyStrong" color="primary">
              {code}
            </AppText>{" "}
            {to}
          </AppText>
        ))}
      </Section>
      {pushMessages.length > 0 && (
        <Section title="Pushes">
          {pushMessages.map((message) => (
            <Chip
              key={message.id}
              icon="notifications-outline"
              label={NOTIFICATION_TEXT[message.type].title}
              onPress={() => {
                push.tapMessage(message);
                onAppChange?.();
              }}
            />
          ))}
        </Section>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.screen, padding: spacing.screen, paddingVertical: 64 },
});
