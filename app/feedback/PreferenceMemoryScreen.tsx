import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { MemoryBookIllustration } from "@/components/illustrations/MemoryBookIllustration";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { useSession } from "@/contexts/SessionContext";
import { useDocument } from "@/hooks/useDocument";

import type { ScreenProps } from "../navigation/routes";
import { MemoryList } from "./MemoryList";

export function PreferenceMemoryScreen({ navigation }: ScreenProps<"PreferenceMemory">): ReactElement {
  const memoryQuery = useDocument("preferenceMemories", useSession().userId);

  return (
    <Screen title="Companion’s memory">
      <QueryView query={memoryQuery}>
        {(memory) =>
          memory !== null && memory.liked.length + memory.disliked.length > 0 ? (
            <MemoryList liked={memory.liked} disliked={memory.disliked} />
          ) : (
            <EmptyState
              illustration={<MemoryBookIllustration />}
              title="A blank page"
              message="After a date, tell your companion how it went. What it learns appears here and shapes your introductions."
            >
              <Button
                label="See your dates"
                variant="secondary"
                onPress={() => navigation.popTo("MemberTabs", { screen: "Dates" })}
              />
            </EmptyState>
          )
        }
      </QueryView>
    </Screen>
  );
}
