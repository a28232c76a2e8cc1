import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Column from "../../../components/Column.js";
import Text from "../../../components/Text.js";
import { signInWithPin } from "../../../data/staff/sharedDevices.js";
import { PIN_LENGTH } from "../../../domain/staff/pin.js";
import { isDeviceLossError } from "../../../domain/staff/sharedDevice.js";
import { getShortName } from "../../../domain/staff/staff.js";
import {
  setIsFirstSignInOfDay,
  useDeviceCredential,
} from "../../../hooks/staff/useSharedDeviceStore.js";
import { useErrorMessage } from "../../../hooks/useErrorMessage.js";
import { useMutation } from "../../../hooks/useMutation.js";
import { setSignOutCode } from "../../../hooks/useSessionStore.js";
import { useStableCallback } from "../../../hooks/useStableCallback.js";
import { spacing } from "../../../theme/index.js";
import PinDots from "./PinDots.js";
import PinKeypad from "./PinKeypad.js";
import StaffTiles from "./StaffTiles.js";

/** Signs in on the last digit. Calls `onOutdated` when a rejection shows that `staffList` has changed. */
export default function PinSignInForm({ staffList, onOutdated }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const credential = useDeviceCredential();
  const [staffId, setStaffId] = useState(null);
  const [pin, setPin] = useState("");
  const mutation = useMutation(signInWithPin, {
    onSuccess: ({ isFirstOfDay }) => setIsFirstSignInOfDay(isFirstOfDay),
    onError(error) {
      setPin("");
      if (error.code === "pin/unavailable" || isDeviceLossError(error)) onOutdated();
    },
  });
  const { error, isPending } = mutation;
  const staff = staffList.find(({ id }) => id === staffId);

  function getPrompt() {
    if (mutation.isDisabled) return t("pins.offline");
    // A sign-in saves nothing, so `mayHaveCommitted` does not apply.
    if (error) return getErrorMessage({ code: error.code, details: error.details });
    return staff
      ? t("pins.prompt", { name: getShortName(staff, staffList) })
      : t("pins.selectName");
  }

  function selectStaff(id) {
    setStaffId(id);
    setPin("");
    setSignOutCode(null);
    mutation.reset();
  }

  function enterPin(nextPin) {
    setPin(nextPin);
    if (nextPin.length === PIN_LENGTH) mutation.run({ credential, staffId, pin: nextPin });
    else mutation.reset();
  }

  const addDigit = useStableCallback((digit) => enterPin(pin + digit));
  const deleteDigit = useStableCallback(() => enterPin(pin.slice(0, -1)));

  return (
    <>
      <Text role="heading" variant="title">
        {t("pins.title")}
      </Text>
      <StaffTiles
        staffList={staffList}
        selectedId={staffId}
        disabled={isPending}
        onSelect={selectStaff}
      />
      <Column gap={spacing.md} style={styles.prompt}>
        <Text aria-live="polite" tone={error ? "danger" : "secondary"} align="center">
          {getPrompt()}
        </Text>
        <PinDots digitCount={pin.length} isLoading={isPending} />
      </Column>
      <PinKeypad
        disabled={!staff || isPending || mutation.isDisabled}
        onAddDigit={addDigit}
        onDeleteDigit={deleteDigit}
      />
      <Text variant="caption" tone="secondary" align="center" style={styles.forgottenHint}>
        {t("pins.forgotten")}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  // Spare height goes around the dots and the keypad, never between them.
  prompt: { flexGrow: 1, justifyContent: "flex-end", paddingBottom: spacing.sm },
  forgottenHint: { flexGrow: 1 },
});
