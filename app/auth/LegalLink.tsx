import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Touchable } from "@/components/Touchable";
import { sizes } from "@/constants/layout";

import type { AuthRoutes } from "./AuthRoutes";

interface LegalLinkProps {
  label: string;
  document: AuthRoutes["Legal"]["document"];
}

export function LegalLink({ label, document }: LegalLinkProps): ReactElement {
  const navigation = useNavigation();

  return (
    <Touchable onPress={() => navigation.navigate("Legal", { document })} style={styles.link}>
      <AppText variant="caption" color="textMuted" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, alignItems: "center", justifyContent: "center" },
  label: { textDecorationLine: "underline" },
});
