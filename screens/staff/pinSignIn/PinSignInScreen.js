import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import EmptyState from "../../../components/EmptyState.js";
import QueryView from "../../../components/QueryView.js";
import ScreenContainer from "../../../components/ScreenContainer.js";
import { useDeviceRoster } from "../../../hooks/staff/useDeviceRoster.js";
import { setIsFirstSignInOfDay } from "../../../hooks/staff/useSharedDeviceStore.js";
import SignOutNotice from "../../account/auth/SignOutNotice.js";
import DeviceHeader from "./DeviceHeader.js";
import PinSignInForm from "./PinSignInForm.js";

const SKELETON_HEIGHTS = [100, 300];

export default function PinSignInScreen() {
  const { t } = useTranslation();
  const roster = useDeviceRoster();

  // The previous user may have left without answering the offer to clock in.
  useEffect(() => setIsFirstSignInOfDay(false), []);

  return (
    <ScreenContainer>
      <DeviceHeader roster={roster.data} onRefresh={roster.retry} />
      <SignOutNotice />
      <QueryView
        result={{ ...roster, data: roster.data?.staff }}
        skeletonHeights={SKELETON_HEIGHTS}
        emptyState={
          <EmptyState
            illustration="people"
            title={t("pins.emptyTitle")}
            hint={t("pins.emptyHint")}
            action={{ label: t("pins.refresh"), icon: "refresh", onPress: roster.retry }}
          />
        }
      >
        {(staffList) => <PinSignInForm staffList={staffList} onOutdated={roster.retry} />}
      </QueryView>
    </ScreenContainer>
  );
}
