import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { getEmergencyNumber } from "@/domain/emergencyNumbers";
import { ERASED_USER_ID } from "@/domain/models/user";
import { getQueryData } from "@/hooks/getQueryData";
import { useOpenUrl } from "@/hooks/useOpenUrl";
import { useOwnProfile } from "@/hooks/useOwnProfile";

interface SafetyOptionsProps {
  userId: string;
  firstName: string;
  onBlock: () => void;
  onClose: () => void;
}

/** The first step of the safety sheet. */
export function SafetyOptions({ userId, firstName, onBlock, onClose }: SafetyOptionsProps): ReactElement {
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  const emergencyNumber = getEmergencyNumber(getQueryData(useOwnProfile())?.countryCode);
  const hasAccount = userId !== ERASED_USER_ID;

  function openReport(): void {
    onClose();
    navigation.navigate("Report", { kind: "member", userId, firstName });
  }

  function openSafetyStandards(): void {
    onClose();
    navigation.navigate("Legal", { document: "safety" });
  }

  return (
    <>
      <ListGroup>
        {hasAccount && (
          <ListRow
            icon="flag-outline"
            title={`Report ${firstName}`}
            subtitle="They won’t know it was you"
            onPress={openReport}
          />
        )}
        {hasAccount && (
          <ListRow icon="ban-outline" title={`Block ${firstName}`} subtitle="Ends all contact" onPress={onBlock} />
        )}
        <ListRow
          icon="shield-checkmark-outline"
          title="Safety standards"
          subtitle="What we expect of everyone"
          onPress={openSafetyStandards}
        />
      </ListGroup>
      <Button
        label={`Emergency: call ${emergencyNumber}`}
        icon="call"
        variant="danger"
        onPress={() => openUrl(`tel:${emergencyNumber}`)}
      />
    </>
  );
}
