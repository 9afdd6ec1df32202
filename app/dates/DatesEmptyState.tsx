import { useNavigation } from "@react-navigation/native";
import type { ComponentProps, ReactElement } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";

export function DatesEmptyState(props: ComponentProps<typeof EmptyState>): ReactElement {
  const navigation = useNavigation();

  return (
    <EmptyState {...props}>
      <Button
        label="See your introductions"
        variant="secondary"
        onPress={() => navigation.navigate("MemberTabs", { screen: "Today" })}
      />
    </EmptyState>
  );
}
