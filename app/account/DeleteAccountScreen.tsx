import { type ReactElement, useState } from "react";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Column } from "@/components/Column";
import { ConfirmationSheet } from "@/components/ConfirmationSheet";
import { FooterAction } from "@/components/FooterAction";
import { ListGroup } from "@/components/ListGroup";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { useUser } from "@/contexts/UserContext";
import { getAccountStage } from "@/domain/accountStage";
import { ERASURE_DEADLINE_MS } from "@/domain/deletion";
import { formatDateWithYear } from "@/domain/formatTime";
import { useAction } from "@/hooks/useAction";
import { useNow } from "@/hooks/useNow";

import { getDeletionEffects } from "./deletionEffects";
import { DeletionStep } from "./DeletionStep";
import { DownloadDataRow } from "./DownloadDataRow";

export function DeleteAccountScreen(): ReactElement {
  const user = useUser();
  const effects = getDeletionEffects(getAccountStage(user));
  const erasureDate = formatDateWithYear(useNow() + ERASURE_DEADLINE_MS);
  const deletion = useAction("requestDeletion");
  const [isConfirmationOpen, setIsConfirmationOpen] = useState(false);

  return (
    <Screen
      title="Delete account"
      footer={<FooterAction label="Delete my account" variant="danger" onPress={() => setIsConfirmationOpen(true)} />}
    >
      <AppText variant="title" role="heading">
        Before you go
      </AppText>
      {user.role === "member" && user.onboardedAt !== null && (
        <Notice
          tone="primary"
          icon="card-outline"
          message="Paying for Plus or Pro? Cancel it in your app store too, or the store will keep charging you."
        />
      )}
      <Card>
        <Column>
          <DeletionStep icon="eye-off-outline" title="Straight away" description={effects.immediate} />
          <DeletionStep icon="trash-outline" title={`By ${erasureDate}`} description={effects.erased} />
          <DeletionStep icon="archive-outline" title="What stays" description={effects.kept} isLast />
        </Column>
      </Card>
      <ListGroup>
        <DownloadDataRow />
      </ListGroup>
      <ConfirmationSheet
        isOpen={isConfirmationOpen}
        onClose={() => setIsConfirmationOpen(false)}
        title="Delete your account?"
        message="This can’t be undone. You won’t be able to use the account or download your data afterwards."
        confirmLabel="Yes, delete it"
        cancelLabel="Keep my account"
        onConfirm={() => deletion.runAction({})}
        task={deletion}
      />
    </Screen>
  );
}
