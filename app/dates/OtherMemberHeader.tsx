import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { StackHeader } from "@/components/StackHeader";
import { useSession } from "@/contexts/SessionContext";
import type { Participants } from "@/domain/models/pair";
import { getOtherFirstName, getOtherUserId } from "@/domain/participants";

import { SafetyButton } from "../safety/SafetyButton";

interface OtherMemberHeaderProps {
  title: string;
  participants: Participants;
}

/** The header of a screen that shows another member, with the safety sheet. */
export function OtherMemberHeader({ title, participants }: OtherMemberHeaderProps): ReactElement {
  const navigation = useNavigation();
  const { userId } = useSession();

  return (
    <StackHeader
      title={title}
      actions={
        <SafetyButton
          userId={getOtherUserId(participants, userId)}
          firstName={getOtherFirstName(participants, userId)}
          onBlocked={() => navigation.goBack()}
        />
      }
    />
  );
}
