import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { StackHeader } from "@/components/StackHeader";
import { useSession } from "@/contexts/SessionContext";
import { getOtherNameAsObject } from "@/domain/formerMembers";
import type { Participants } from "@/domain/models/pair";
import { getOtherUserId } from "@/domain/participants";

import { SafetyButton } from "../safety/SafetyButton";

interface OtherMemberHeaderProps {
  title: string;
  participants: Participants;
  /** Set to false on a screen that is still of use after a block. */
  closesOnBlock?: boolean;
}

/** The header of a screen that shows another member, with the safety sheet. */
export function OtherMemberHeader({ title, participants, closesOnBlock = true }: OtherMemberHeaderProps): ReactElement {
  const navigation = useNavigation();
  const { userId } = useSession();

  return (
    <StackHeader
      title={title}
      actions={
        <SafetyButton
          userId={getOtherUserId(participants, userId)}
          firstName={getOtherNameAsObject(participants, userId)}
          onBlocked={closesOnBlock ? () => navigation.goBack() : undefined}
        />
      }
    />
  );
}
