import { useOverview } from "../../../hooks/community/useCommunityRecords.js";
import IncompleteRunBanner from "./IncompleteRunBanner.js";
import UnbilledMembersBanner from "./UnbilledMembersBanner.js";
import VoidedRunBanner from "./VoidedRunBanner.js";

/** Shows what an admin still has to do for `run`, if anything. */
export default function RunBanners({ run }) {
  const { data: overview } = useOverview();

  return (
    <>
      <IncompleteRunBanner run={run} />
      <VoidedRunBanner run={run} />
      {overview && <UnbilledMembersBanner run={run} overview={overview} />}
    </>
  );
}
