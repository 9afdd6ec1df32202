import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Row } from "@/components/Row";
import { Touchable } from "@/components/Touchable";
import { colors } from "@/constants/colors";
import { radii, sizes, spacing } from "@/constants/layout";
import { REQUESTABLE_ROLES, type RequestableRole } from "@/domain/actions/signInActions";

import { ROLE_DISCLOSURES } from "./roleDisclosures";

interface RolePickerProps {
  selectedRole: RequestableRole;
  onChange: (role: RequestableRole) => void;
}

export function RolePicker({ selectedRole, onChange }: RolePickerProps): ReactElement {
  return (
    <Row role="radiogroup" aria-label="What brings you here" style={styles.group}>
      {REQUESTABLE_ROLES.map((role) => {
        const { label, icon } = ROLE_DISCLOSURES[role];
        const isSelected = role === selectedRole;
        const labelColor = isSelected ? "textInverse" : "text";
        return (
          <Touchable
            key={role}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(role)}
            style={[styles.tile, isSelected && styles.selectedTile]}
          >
            <Icon name={icon} color={labelColor} size={sizes.iconLarge} />
            <AppText variant="captionStrong" color={labelColor} align="center" style={styles.label}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  group: { alignItems: "stretch" },
  tile: {
    flex: 1,
    alignItems: "center",
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  label: { maxWidth: 72 },
  selectedTile: { borderColor: colors.accent, backgroundColor: colors.accent },
});
