import { useNavigation, useNavigationState, useRoute } from "@react-navigation/native";
import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { sizes, spacing } from "@/constants/layout";

import { AppText } from "./AppText";
import { Column } from "./Column";
import { IconButton } from "./IconButton";
import { Row } from "./Row";

interface StackHeaderProps extends PropsWithChildren {
  /** Centred. Pass `children` instead for any other content. */
  title?: string;
  actions?: ReactNode;
  /** Replaces the default of returning to the previous screen. */
  onBack?: () => void;
}

/** The header of a pushed screen. */
export function StackHeader({ title, actions, onBack, children }: StackHeaderProps): ReactElement {
  const navigation = useNavigation();
  const route = useRoute();
  const isFirstScreen = useNavigationState(({ routes }) => routes[0]?.key === route.key);

  return (
    <Row gap="xs" style={styles.header}>
      <View style={styles.side}>
        {(onBack !== undefined || !isFirstScreen) && (
          <IconButton icon="chevron-back" label="Back" onPress={onBack ?? (() => navigation.goBack())} />
        )}
      </View>
      <Column isFlexible>
        {children}
        {title !== undefined && (
          <AppText variant="bodyStrong" align="center" role="heading" numberOfLines={1}>
            {title}
          </AppText>
        )}
      </Column>
      <View style={styles.side}>{actions}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.header, paddingHorizontal: spacing.sm },
  side: { minWidth: sizes.touchTarget, flexDirection: "row", alignItems: "center" },
});
