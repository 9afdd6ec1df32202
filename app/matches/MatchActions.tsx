import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { ConfirmationSheet } from "@/components/ConfirmationSheet";
import { Row } from "@/components/Row";
import { spacing } from "@/constants/layout";
import { useIsOnline } from "@/contexts/ConnectivityContext";
import type { Match } from "@/domain/models/match";
import { getQueryData } from "@/hooks/getQueryData";
import { useAction } from "@/hooks/useAction";

import { useLiveRequests } from "../dates/useLiveRequests";

interface MatchActionsProps {
  match: Match;
  firstName: string;
}

export function MatchActions({ match, firstName }: MatchActionsProps): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const passAction = useAction("passMatch");
  const [isConfirmingPass, setIsConfirmingPass] = useState(false);
  const closeSheet = (): void => setIsConfirmingPass(false);
  const liveRequest = getQueryData(useLiveRequests())?.find(({ memberIds }) => memberIds.includes(match.userB));

  if (liveRequest !== undefined) {
    return (
      <Button
        label={liveRequest.status === "pending" ? "See the date request" : "See your plans"}
        icon="mail-open-outline"
        onPress={() => navigation.navigate("RequestDetail", { requestId: liveRequest.id })}
      />
    );
  }

  return (
    <>
      <Row isWrapping>
        <Button
          label="Pass"
          variant="secondary"
          isDisabled={!isOnline}
          onPress={() => setIsConfirmingPass(true)}
          style={styles.passButton}
        />
        <Button
          label="Request a date"
          isDisabled={!isOnline}
          onPress={() => navigation.navigate("DateRequest", { otherUserId: match.userB, firstName, matchId: match.id })}
          style={styles.requestButton}
        />
      </Row>
      {!isOnline && (
        <AppText variant="caption" color="textMuted" align="center">
          You need a connection to answer.
        </AppText>
      )}
      <ConfirmationSheet
        isOpen={isConfirmingPass}
        onClose={closeSheet}
        title={`Pass on ${firstName}?`}
        message="They won’t be told, and you won’t be introduced again. Your next introduction arrives at the usual time."
        confirmLabel="Yes, pass"
        cancelLabel="Keep thinking"
        task={passAction}
        onConfirm={() => passAction.runAction({ matchId: match.id }, { onSuccess: closeSheet })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  passButton: { flexGrow: 1, paddingHorizontal: spacing.lg },
  requestButton: { flexGrow: 3, paddingHorizontal: spacing.lg },
});
