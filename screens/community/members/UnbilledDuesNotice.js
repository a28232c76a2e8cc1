import { useState } from "react";
import { useTranslation } from "react-i18next";
import Banner from "../../../components/Banner.js";
import TextButton from "../../../components/TextButton.js";
import { findUnbilledPeriod } from "../../../domain/community/memberStanding.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import { useCommunityFormatters } from "../../../hooks/community/useCommunityFormatters.js";
import MemberDuesSheet from "./MemberDuesSheet.js";

/** Offers to bill a member who was not part of an issued period, such as a later joiner. */
export default function UnbilledDuesNotice({ account }) {
  const { t } = useTranslation();
  const { community, currentPeriod } = useCommunity();
  const { formatPeriod } = useCommunityFormatters();
  const [billedPeriod, setBilledPeriod] = useState(null);
  const period = findUnbilledPeriod(account, community, currentPeriod);

  return (
    <>
      {period && (
        <Banner
          tone="warning"
          message={t("community.lateDues.notice", { month: formatPeriod(period, "monthYear") })}
          action={
            <TextButton
              label={t("community.lateDues.open")}
              onPress={() => setBilledPeriod(period)}
            />
          }
        />
      )}
      {billedPeriod && (
        <MemberDuesSheet
          account={account}
          period={billedPeriod}
          onClose={() => setBilledPeriod(null)}
        />
      )}
    </>
  );
}
