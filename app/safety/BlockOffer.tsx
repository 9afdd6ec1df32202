import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { FooterAction } from "@/components/FooterAction";

import { BLOCK_CONSEQUENCE } from "./blockMessages";
import { useBlockUser } from "./useBlockUser";

interface BlockOfferProps {
  userId: string;
  firstName: string;
  onBlocked: () => void;
}

export function BlockOffer({ userId, firstName, onBlocked }: BlockOfferProps): ReactElement {
  const { blockUser, isPending, error } = useBlockUser(userId, firstName, onBlocked);

  return (
    <Card>
      <AppText variant="subheading" role="heading">
        Block {firstName} too?
      </AppText>
      <AppText variant="caption" color="textMuted">
        {BLOCK_CONSEQUENCE}
      </AppText>
      <FooterAction label="Block" variant="danger" isPending={isPending} error={error} onPress={blockUser} />
    </Card>
  );
}
