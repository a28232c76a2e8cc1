import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import {
  setIsFirstSignInOfDay,
  useDeviceCredential,
  useSharedDeviceStore,
} from "../../../hooks/staff/useSharedDeviceStore.js";
import ClockInOffer from "../../attendance/ClockInOffer.js";
import CurrentStaffBar from "./CurrentStaffBar.js";

/** On a shared device, shows who is signed in above `children`. A tap returns to the staff list. */
export default function SharedDeviceFrame({ children }) {
  const insets = useSafeAreaInsets();
  const isShared = Boolean(useDeviceCredential());
  const isFirstSignInOfDay = useSharedDeviceStore((state) => state.isFirstSignInOfDay);

  return (
    <>
      {isShared && <CurrentStaffBar />}
      <SafeAreaInsetsContext value={isShared ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
      {isFirstSignInOfDay && <ClockInOffer onClose={() => setIsFirstSignInOfDay(false)} />}
    </>
  );
}
