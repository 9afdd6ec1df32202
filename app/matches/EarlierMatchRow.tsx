import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { ListRow } from "@/components/ListRow";
import { MemberAvatar } from "@/components/MemberAvatar";
import type { Match } from "@/domain/models/match";
import type { EpochMs } from "@/domain/time";
import { getQueryData } from "@/hooks/getQueryData";
import { useDocument } from "@/hooks/useDocument";

import { formatMatchExpiry } from "./formatMatchExpiry";

interface EarlierMatchRowProps {
  match: Match;
  nowMs: EpochMs;
}

export function EarlierMatchRow({ match, nowMs }: EarlierMatchRowProps): ReactElement {
  const navigation = useNavigation();
  const summary = getQueryData(useDocument("profileSummaries", match.userB));

  return (
    <ListRow
      leading={<MemberAvatar userId={match.userB} />}
      title={summary === null ? "Introduction" : `${summary.firstName}, ${summary.age}`}
      subtitle={formatMatchExpiry(match, nowMs)}
      onPress={() => navigation.navigate("MatchDetail", { matchId: match.id })}
    />
  );
}
