import type { ReactElement } from "react";
import { useController } from "react-hook-form";

import { Column } from "@/components/Column";
import { FieldError } from "@/components/FieldError";
import { ARTICLE_TOPICS, type ArticleTopic, type CoachDetails } from "@/domain/models/coach";
import { playSelectionHaptic } from "@/services/haptics";

import { TopicOption } from "./TopicOption";

export function CoachTopicsField(): ReactElement {
  const { field, fieldState } = useController<CoachDetails, "topics">({ name: "topics" });
  const isSelected = (topic: ArticleTopic): boolean => field.value.includes(topic);

  function toggleTopic(toggledTopic: ArticleTopic): void {
    playSelectionHaptic();
    field.onChange(ARTICLE_TOPICS.filter((topic) => (topic === toggledTopic ? !isSelected(topic) : isSelected(topic))));
  }

  return (
    <Column gap="sm">
      <FieldError message={fieldState.error?.message} />
      {ARTICLE_TOPICS.map((topic) => (
        <TopicOption key={topic} topic={topic} isSelected={isSelected(topic)} onPress={() => toggleTopic(topic)} />
      ))}
    </Column>
  );
}
