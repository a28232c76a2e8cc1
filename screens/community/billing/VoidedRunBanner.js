import { useState } from "react";
import { useTranslation } from "react-i18next";
import Banner from "../../../components/Banner.js";
import TextButton from "../../../components/TextButton.js";
import { canReissueRun } from "../../../domain/community/billingRun.js";
import { useCommunityFormatters } from "../../../hooks/community/useCommunityFormatters.js";
import ReissueDuesSheet from "./ReissueDuesSheet.js";

/** Offers to issue a dues `run` again when all of its bills are voided. */
export default function VoidedRunBanner({ run }) {
  const { t } = useTranslation();
  const { formatBillTitle } = useCommunityFormatters();
  const [isReissuing, setIsReissuing] = useState(false);

  return (
    <>
      {canReissueRun(run) && (
        <Banner
          tone="warning"
          icon="refresh"
          message={t("community.reissueRun.notice", { title: formatBillTitle(run) })}
          action={
            <TextButton
              label={t("community.reissueRun.open")}
              onPress={() => setIsReissuing(true)}
            />
          }
        />
      )}
      {isReissuing && <ReissueDuesSheet run={run} onClose={() => setIsReissuing(false)} />}
    </>
  );
}
