import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { ListRow } from "@/components/ListRow";
import { MemberAvatar } from "@/components/MemberAvatar";
import type { Match } from "@/domain/models/match";
import type { EpochMs } from "@/domain/time";
import { getQueryData } from "@/hooks/getQueryData";

import { formatMatchExpiry } from "./formatMatchExpiry";
import { useCandidateSummary } from "./useCandidateSummary";

interface EarlierMatchRowProps {
  match: Match;
  nowMs: EpochMs;
}

export function EarlierMatchRow({ match, nowMs }: EarlierMatchRowProps): ReactElement {
  const navigation = useNavigation();
  const summaryQuery = useCandidateSummary(match);
  const summary = getQueryData(summaryQuery);
  const isUnavailable = summaryQuery.status === "ready" && summary === null;

  return (
    <ListRow
      leading={<MemberAvatar userId={match.userB} />}
      title={summary === null ? "Introduction" : `${summary.firstName}, ${summary.age}`}
      subtitle={isUnavailable ? "No longer available" : formatMatchExpiry(match, nowMs)}
      onPress={() => navigation.navigate("MatchDetail", { matchId: match.id })}
    />
  );
}
