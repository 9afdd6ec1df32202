import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { formatBirthDate } from "@/app/auth/formatBirthDate";
import type { IconName } from "@/components/Icon";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { Section } from "@/components/Section";
import type { Profile } from "@/domain/models/profile";
import { GENDER_LABELS, SEEKING_LABELS, TRAIT_LABELS } from "@/domain/optionLabels";
import type { Trait } from "@/domain/options";

import type { QuestionName } from "./questions/profileQuestions";

interface ProfileAnswerListProps {
  profile: Profile;
}

function formatTraits(traits: Trait[]): string {
  return traits.map((trait) => TRAIT_LABELS[trait]).join(", ");
}

export function ProfileAnswerList({ profile }: ProfileAnswerListProps): ReactElement {
  const navigation = useNavigation();
  const seekingText = profile.seeking.map((gender) => SEEKING_LABELS[gender]).join(", ");

  function renderRow(questionName: QuestionName, icon: IconName, title: string, answer: string): ReactElement {
    const editAnswer = (): void => navigation.navigate("EditProfileAnswer", { questionName });
    return <ListRow icon={icon} title={title} subtitle={answer} onPress={editAnswer} />;
  }

  return (
    <>
      <Section title="Who you meet">
        <ListGroup>
          {renderRow("seeking", "people-outline", "Looking for", seekingText)}
          {renderRow("ageRange", "options-outline", "Age range", `${profile.ageMin} to ${profile.ageMax}`)}
          {renderRow("city", "location-outline", "City", profile.city)}
        </ListGroup>
      </Section>
      <Section title="What matters">
        <ListGroup>
          {renderRow("values", "heart-outline", "Values", formatTraits(profile.values))}
          {renderRow("pace", "flame-outline", "Pace", TRAIT_LABELS[profile.pace])}
          {renderRow("tastes", "restaurant-outline", "Tastes", formatTraits(profile.tastes))}
        </ListGroup>
      </Section>
      <Section title="About you">
        <ListGroup>
          {renderRow("firstName", "person-outline", "First name", profile.firstName)}
          {renderRow("gender", "male-female-outline", "Gender", GENDER_LABELS[profile.gender])}
          <ListRow
            icon="lock-closed-outline"
            title="Date of birth"
            subtitle={`${formatBirthDate(profile.birthDate)} · Can’t be changed`}
          />
        </ListGroup>
      </Section>
    </>
  );
}
