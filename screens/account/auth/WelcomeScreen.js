import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import Banner from "../../../components/Banner.js";
import IconTile from "../../../components/IconTile.js";
import ListCard from "../../../components/ListCard.js";
import ListRow from "../../../components/ListRow.js";
import ScreenContainer from "../../../components/ScreenContainer.js";
import {
  setNextOnboardingRoute,
  useOnboardingStore,
} from "../../../hooks/account/useOnboardingStore.js";
import { useUserRecord } from "../../../hooks/account/useSessionRecords.js";
import { useOwnCertificates } from "../../../hooks/training/useEnrollments.js";
import OwnCertificatesRow from "../../training/certificate/OwnCertificatesRow.js";
import AccountLinks from "../AccountLinks.js";
import BrandHeader from "./BrandHeader.js";

/** The first screen of a signed-in user who has no business. */
export default function WelcomeScreen({ navigation }) {
  const { t } = useTranslation();
  const nextRouteName = useOnboardingStore((state) => state.nextRouteName);
  const businessName = useUserRecord().data?.deletedBusinessName;
  const hasCertificates = useOwnCertificates().data?.length > 0;

  useEffect(() => {
    if (!nextRouteName) return;
    navigation.navigate(nextRouteName);
    setNextOnboardingRoute(null);
  }, [navigation, nextRouteName]);

  return (
    <ScreenContainer>
      <BrandHeader title={t("onboarding.welcomeTitle")} message={t("onboarding.welcomeHint")} />
      {businessName && (
        <Banner
          tone="warning"
          icon="storefront-outline"
          title={t("onboarding.businessDeletedTitle", { businessName })}
          message={t("onboarding.businessDeletedHint")}
        />
      )}
      <ListCard>
        <ListRow
          leading={<IconTile icon="storefront-outline" size={56} />}
          title={t("auth.registerBusiness")}
          subtitle={t("onboarding.ownerHint")}
          onPress={() => navigation.navigate("CreateBusiness")}
        />
      </ListCard>
      <ListCard>
        <ListRow
          leading={<IconTile icon="ticket-outline" tone="violet" size={56} />}
          title={t("auth.useInviteCode")}
          subtitle={t("onboarding.staffHint")}
          onPress={() => navigation.navigate("JoinBusiness")}
        />
      </ListCard>
      {hasCertificates && (
        <ListCard>
          <OwnCertificatesRow iconSize={56} />
        </ListCard>
      )}
      <AccountLinks />
    </ScreenContainer>
  );
}
