import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { useSession } from "@/contexts/SessionContext";
import { isFormerMember } from "@/domain/formerMembers";
import type { Participants } from "@/domain/models/pair";
import { getOtherFirstName, getOtherUserId } from "@/domain/participants";
import { getQueryData } from "@/hooks/getQueryData";
import { useActionQuery } from "@/hooks/useActionQuery";

import { useLiveRequests } from "./useLiveRequests";

interface AskAgainButtonProps {
  participants: Participants;
  endedRequestId: string;
  variant?: "primary" | "secondary";
}

/** The next step after a request or date has ended: the pair's newer request, a new request if allowed, or Today. */
export function AskAgainButton({ participants, endedRequestId, variant }: AskAgainButtonProps): ReactElement {
  const navigation = useNavigation();
  const { userId } = useSession();
  const otherUserId = getOtherUserId(participants, userId);
  const firstName = getOtherFirstName(participants, userId);
  const hasAccount = !isFormerMember(participants, otherUserId);
  const eligibility = useActionQuery("getRequestEligibility", hasAccount ? { otherUserId } : null);
  const newerRequest = getQueryData(useLiveRequests())?.find(
    ({ id, memberIds }) => id !== endedRequestId && memberIds.includes(otherUserId),
  );
  const isLoading = hasAccount && eligibility.status === "loading";

  if (newerRequest !== undefined) {
    return (
      <Button
        label="See your new plans"
        variant={variant}
        onPress={() => navigation.navigate("RequestDetail", { requestId: newerRequest.id })}
      />
    );
  }
  if (getQueryData(eligibility)?.canAskAgain) {
    return (
      <Button
        label="Ask again"
        variant={variant}
        onPress={() => navigation.navigate("DateRequest", { otherUserId, firstName, matchId: null })}
      />
    );
  }
  return (
    <Button
      label={isLoading ? "One moment" : "Back to Today"}
      variant="secondary"
      isPending={isLoading}
      onPress={() => navigation.dispatch(StackActions.popTo("MemberTabs", { screen: "Today" }))}
    />
  );
}
