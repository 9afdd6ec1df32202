import { type ReactElement, useState } from "react";

import { Button } from "@/components/Button";
import { ConfirmationSheet } from "@/components/ConfirmationSheet";
import { EmptyState } from "@/components/EmptyState";
import { ShieldIllustration } from "@/components/illustrations/ShieldIllustration";
import { QueryList } from "@/components/QueryList";
import { Screen } from "@/components/Screen";
import { useSession } from "@/contexts/SessionContext";
import type { Block } from "@/domain/models/safety";
import { useAction } from "@/hooks/useAction";
import { usePagedQuery } from "@/hooks/usePagedQuery";
import { buildBlocksQuery } from "@/services/queries/safetyQueries";

import type { ScreenProps } from "../navigation/routes";
import { BlockCard } from "./BlockCard";

function getBlockedName({ blockedFirstName }: Block): string {
  return blockedFirstName ?? "Former member";
}

export function BlockedUsersScreen({ navigation }: ScreenProps<"BlockedUsers">): ReactElement {
  const blocks = usePagedQuery(buildBlocksQuery(useSession().userId));
  const unblock = useAction("unblockUser");
  const [selectedBlock, setSelectedBlock] = useState<Block | null>(null);
  const closeSheet = (): void => setSelectedBlock(null);

  return (
    <Screen title="Blocked people" isScrollable={false}>
      <QueryList
        query={blocks}
        getItemKey={({ blockedId }) => blockedId}
        renderItem={(block) => (
          <BlockCard
            firstName={getBlockedName(block)}
            blockedAt={block.createdAt}
            onUnblock={() => setSelectedBlock(block)}
          />
        )}
        emptyState={
          <EmptyState
            illustration={<ShieldIllustration />}
            title="You haven’t blocked anyone"
            message="You can block someone from any introduction, date or chat. They’re never told."
          >
            <Button
              label="Safety standards"
              variant="secondary"
              onPress={() => navigation.navigate("Legal", { document: "safety" })}
            />
          </EmptyState>
        }
      />
      {selectedBlock !== null && (
        <ConfirmationSheet
          isOpen
          onClose={closeSheet}
          title={`Unblock ${getBlockedName(selectedBlock)}?`}
          message="They won’t be told. Your cancelled dates, your chat and your view of their photos don’t come back."
          confirmLabel="Yes, unblock"
          isDestructive={false}
          task={unblock}
          onConfirm={() => unblock.runAction({ userId: selectedBlock.blockedId }, { onSuccess: closeSheet })}
        />
      )}
    </Screen>
  );
}
