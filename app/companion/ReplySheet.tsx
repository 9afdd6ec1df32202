import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { Sheet } from "@/components/Sheet";
import type { CompanionMessage } from "@/domain/models/companion";
import { useCopyText } from "@/hooks/useCopyText";

interface ReplySheetProps {
  reply: CompanionMessage;
  onClose: () => void;
}

export function ReplySheet({ reply, onClose }: ReplySheetProps): ReactElement {
  const navigation = useNavigation();
  const copyText = useCopyText();

  function copyReply(): void {
    onClose();
    copyText(reply.body);
  }

  function openReport(): void {
    onClose();
    navigation.navigate("Report", { kind: "companion", messageId: reply.id });
  }

  return (
    <Sheet isOpen onClose={onClose} title="This reply" message="Written by an AI, which can get things wrong.">
      <ListGroup>
        <ListRow icon="copy-outline" title="Copy" onPress={copyReply} />
        <ListRow
          icon="flag-outline"
          title="Report this reply"
          subtitle="If it’s harmful or out of line"
          onPress={openReport}
        />
      </ListGroup>
    </Sheet>
  );
}
