import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { IconButton } from "@/components/IconButton";
import { TabHeader } from "@/components/TabHeader";
import type { PagedQueryState } from "@/hooks/usePagedQuery";

import { HeaderActions } from "../navigation/HeaderActions";

interface QueueHeaderProps {
  title: string;
  queue: PagedQueryState<unknown>;
}

function formatQueueLength(queue: PagedQueryState<unknown>): string {
  if (queue.status !== "ready" || queue.data.length === 0) {
    return "Review";
  }
  return `Review · ${queue.data.length}${queue.hasNextPage ? "+" : ""} waiting`;
}

export function QueueHeader({ title, queue }: QueueHeaderProps): ReactElement {
  const navigation = useNavigation();
  const openSuspendedUsers = (): void => navigation.navigate("SuspendedUsers");

  return (
    <TabHeader
      title={title}
      overline={formatQueueLength(queue)}
      actions={
        <>
          <IconButton icon="person-remove-outline" label="Suspended accounts" onPress={openSuspendedUsers} />
          <HeaderActions />
        </>
      }
    />
  );
}
