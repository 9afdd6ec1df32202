import type { ReactElement } from "react";

import { Chip } from "@/components/Chip";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { MemberAvatar } from "@/components/MemberAvatar";
import { formatDateWithYear } from "@/domain/formatTime";
import type { EpochMs } from "@/domain/time";

interface BlockCardProps {
  firstName: string;
  blockedAt: EpochMs;
  onUnblock: () => void;
}

export function BlockCard({ firstName, blockedAt, onUnblock }: BlockCardProps): ReactElement {
  return (
    <ListGroup>
      <ListRow
        leading={<MemberAvatar userId={null} />}
        title={firstName}
        subtitle={formatDateWithYear(blockedAt)}
        trailing={<Chip label="Unblock" accessibilityLabel={`Unblock ${firstName}`} onPress={onUnblock} />}
      />
    </ListGroup>
  );
}
