import Column from "../../../components/Column.js";
import { listStandings } from "../../../domain/community/memberStanding.js";
import { getAdminRole } from "../../../domain/community/roles.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import { spacing } from "../../../theme/index.js";
import StandingBadge from "./StandingBadge.js";

export default function StandingBadges({ account }) {
  const { community, currentPeriod, today } = useCommunity();
  const standings = [
    ...listStandings(account, { community, currentPeriod, today }),
    getAdminRole(community, account.businessId),
  ];

  return (
    <Column align="flex-end" gap={spacing.xs}>
      {standings.filter(Boolean).map((standing) => (
        <StandingBadge key={standing} standing={standing} />
      ))}
    </Column>
  );
}
