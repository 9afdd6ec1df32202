import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Row } from "@/components/Row";
import { Toggle } from "@/components/Toggle";
import { Touchable } from "@/components/Touchable";
import { spacing } from "@/constants/layout";
import { useAdapters } from "@/contexts/AdaptersContext";
import { useIsOnline } from "@/contexts/ConnectivityContext";
import type { MenuItem } from "@/domain/models/order";
import { formatPrice } from "@/domain/money";
import { useAsyncTask } from "@/hooks/useAsyncTask";
import { useShowErrorToast } from "@/hooks/useShowErrorToast";

interface MenuEditorRowProps {
  menuItem: MenuItem;
  venueCurrency: string;
}

export function MenuEditorRow({ menuItem, venueCurrency }: MenuEditorRowProps): ReactElement {
  const navigation = useNavigation();
  const { backend } = useAdapters();
  const isOnline = useIsOnline();
  const showErrorToast = useShowErrorToast();
  const { runTask } = useAsyncTask();
  const { id, name, priceMinor, currency, available } = menuItem;
  const needsPrice = currency !== venueCurrency;
  const priceText = needsPrice ? `Hidden until it has a price in ${venueCurrency}` : formatPrice(priceMinor, currency);

  function setSoldOut(isSoldOut: boolean): void {
    runTask(() => backend.saveDocument("menuItems", id, { available: !isSoldOut }), { onError: showErrorToast });
  }

  return (
    <Row gap="md">
      <Touchable
        aria-label={`Edit ${name}, ${priceText}`}
        onPress={() => navigation.navigate("MenuItemEditor", { menuItemId: id })}
        style={styles.details}
      >
        <AppText variant="bodyStrong" color={available ? "text" : "textMuted"}>
          {name}
        </AppText>
        <AppText variant="caption" color={needsPrice ? "danger" : "textMuted"}>
          {available ? priceText : `${priceText} · Sold out`}
        </AppText>
      </Touchable>
      <Toggle label={`${name} sold out`} isOn={!available} onChange={setSoldOut} isDisabled={!isOnline || needsPrice} />
    </Row>
  );
}

const styles = StyleSheet.create({
  details: { flex: 1, paddingVertical: spacing.md },
});
