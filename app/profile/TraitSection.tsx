import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Row } from "@/components/Row";
import { Section } from "@/components/Section";
import { colors } from "@/constants/colors";
import { radii, sizes, spacing } from "@/constants/layout";
import { TRAIT_LABELS } from "@/domain/optionLabels";
import type { Trait } from "@/domain/options";

interface TraitSectionProps {
  title: string;
  traits: Trait[];
  /** The traits that the viewer also has are highlighted. */
  viewerTraits: Trait[];
}

export function TraitSection({ title, traits, viewerTraits }: TraitSectionProps): ReactElement {
  const sharedTraits = traits.filter((trait) => viewerTraits.includes(trait));
  const otherTraits = traits.filter((trait) => !viewerTraits.includes(trait));

  return (
    <Section title={sharedTraits.length === 0 ? title : `${title} · ${sharedTraits.length} in common`}>
      <Row isWrapping>
        {sharedTraits.map((trait) => (
          <Row key={trait} gap="xs" style={[styles.tag, styles.sharedTag]}>
            <Icon name="checkmark" color="accent" size={sizes.iconSmall} />
            <AppText variant="chip" color="accent">
              {TRAIT_LABELS[trait]}
            </AppText>
          </Row>
        ))}
        {otherTraits.map((trait) => (
          <Row key={trait} style={styles.tag}>
            <AppText variant="chip">{TRAIT_LABELS[trait]}</AppText>
          </Row>
        ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  tag: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.neutralTint,
  },
  sharedTag: { backgroundColor: colors.surfaceRaised },
});
