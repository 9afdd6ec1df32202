import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Screen } from "@/components/Screen";
import { SegmentedControl } from "@/components/SegmentedControl";
import { TabHeader } from "@/components/TabHeader";
import { spacing } from "@/constants/layout";

import { HeaderActions } from "../navigation/HeaderActions";
import { ArticleDirectory } from "./ArticleDirectory";
import { CoachDirectory } from "./CoachDirectory";
import { VenueDirectory } from "./VenueDirectory";

type DirectoryName = "articles" | "coaches" | "venues";

const DIRECTORY_OPTIONS: { value: DirectoryName; label: string }[] = [
  { value: "articles", label: "Articles" },
  { value: "coaches", label: "Coaches" },
  { value: "venues", label: "Venues" },
];

export function CommunityScreen(): ReactElement {
  const [directoryName, setDirectoryName] = useState<DirectoryName>("articles");

  return (
    <Screen header={<TabHeader title="Community" actions={<HeaderActions />} />} isScrollable={false}>
      <View style={styles.segments}>
        <SegmentedControl options={DIRECTORY_OPTIONS} selectedValue={directoryName} onChange={setDirectoryName} />
      </View>
      {directoryName === "articles" && <ArticleDirectory />}
      {directoryName === "coaches" && <CoachDirectory />}
      {directoryName === "venues" && <VenueDirectory />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: spacing.screen, paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
