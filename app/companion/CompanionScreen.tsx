import type { ReactElement } from "react";

import { TabHeader } from "@/components/TabHeader";
import { getQueryData } from "@/hooks/getQueryData";
import { useOwnProfile } from "@/hooks/useOwnProfile";

import { HeaderActions } from "../navigation/HeaderActions";
import { CompanionChat } from "./CompanionChat";

const SUGGESTIONS = ["I’m nervous", "What should I wear?", "What am I looking for?", "A date didn’t go well"];

export function CompanionScreen(): ReactElement {
  const firstName = getQueryData(useOwnProfile())?.firstName;
  const salutation = firstName === undefined ? "Hello." : `Hello, ${firstName}.`;

  return (
    <CompanionChat
      header={<TabHeader title="Companion" actions={<HeaderActions />} />}
      dateId={null}
      greeting={`${salutation} Nerves, hopes, what to wear: what’s on your mind?`}
      suggestions={SUGGESTIONS}
    />
  );
}
