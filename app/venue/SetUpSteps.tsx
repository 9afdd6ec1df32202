import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { IconTile } from "@/components/IconTile";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { Section } from "@/components/Section";

import type { SetUpProgress } from "./useSetUpProgress";

interface SetUpStepsProps {
  progress: SetUpProgress;
}

export function SetUpSteps({ progress }: SetUpStepsProps): ReactElement | null {
  const navigation = useNavigation();
  const steps = [
    {
      isDone: progress.hasTables,
      icon: "grid-outline",
      title: "Name your tables",
      subtitle: "The ones you’d give to a first date",
      openStep: () => navigation.navigate("Tables"),
    },
    {
      isDone: progress.hasFutureSlots,
      icon: "calendar-outline",
      title: "Publish your slots",
      subtitle: "The days and times pairs can book",
      openStep: () => navigation.navigate("PublishSlots"),
    },
    {
      isDone: progress.hasMenu,
      icon: "restaurant-outline",
      title: "Add your menu",
      subtitle: "So they can order from the table",
      openStep: () => navigation.navigate("VenueTabs", { screen: "Menu" }),
    },
  ] as const;
  const doneCount = steps.filter(({ isDone }) => isDone).length;

  if (doneCount === steps.length) {
    return null;
  }
  return (
    <Section title={`Get ready for guests · ${doneCount} of ${steps.length}`} titleColor="primary">
      <ListGroup>
        {steps.map(({ isDone, icon, title, subtitle, openStep }) => (
          <ListRow
            key={title}
            leading={isDone ? <IconTile icon="checkmark" color="success" /> : <IconTile icon={icon} />}
            title={title}
            subtitle={isDone ? "Done" : subtitle}
            subtitleColor={isDone ? "success" : "textMuted"}
            onPress={openStep}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
