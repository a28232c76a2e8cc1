import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import Column from "../../../components/Column.js";
import { getStanding } from "../../../domain/community/memberStanding.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import { spacing } from "../../../theme/index.js";
import ApplicationActions from "./ApplicationActions.js";
import MemberRow from "./MemberRow.js";
import StandingBadge from "./StandingBadge.js";

/** A row of the manager's member list. An applicant's row has the buttons that decide on them. */
export default function MemberAccountRow({ account }) {
  const navigation = useNavigation();
  const { today } = useCommunity();
  const isPending = account.status === "pending";

  return (
    <Column style={isPending && styles.application}>
      <MemberRow
        member={account}
        trailing={<StandingBadge standing={getStanding(account, today)} />}
        onPress={() => navigation.navigate("CommunityMember", { memberId: account.id })}
      />
      {isPending && <ApplicationActions key={account.id} account={account} size="small" />}
    </Column>
  );
}

const styles = StyleSheet.create({
  application: { paddingBottom: spacing.md },
});
