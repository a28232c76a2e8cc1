import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import Column from "../../../components/Column.js";
import { spacing } from "../../../theme/index.js";
import LinkCandidates from "../links/LinkCandidates.js";
import ApplicationActions from "./ApplicationActions.js";
import MemberRow from "./MemberRow.js";
import StandingBadges from "./StandingBadges.js";

/** A row of the admins' member list. An applicant's row has the buttons that decide on them. */
export default function MemberAccountRow({ account }) {
  const navigation = useNavigation();
  const isPending = account.status === "pending";

  return (
    <Column gap={spacing.sm} style={isPending && styles.application}>
      <MemberRow
        member={account}
        trailing={<StandingBadges account={account} />}
        onPress={() => navigation.navigate("CommunityMember", { memberId: account.id })}
      />
      <LinkCandidates applicant={account} />
      {isPending && <ApplicationActions key={account.id} isInRow account={account} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  application: { paddingBottom: spacing.md },
});
