import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Banner from "../../components/Banner.js";
import Button from "../../components/Button.js";
import QrScanner from "../../components/camera/QrScanner.js";
import Column from "../../components/Column.js";
import Row from "../../components/Row.js";
import TextField from "../../components/TextField.js";
import { useOrderLookup } from "../../hooks/scanner/useOrderLookup.js";
import { useErrorMessage } from "../../hooks/useErrorMessage.js";
import { useIsOnline } from "../../hooks/useIsOnline.js";
import { useSession } from "../../hooks/useSession.js";
import { spacing } from "../../theme/index.js";

/** Calls `onOrder(order)` for each scanned or typed order of this business. See useOrderLookup. */
export default function OrderScanner({ hint, isCompact = false, allowsCache = false, onOrder }) {
  const { t } = useTranslation();
  const { activeBranch } = useSession();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const [codeText, setCodeText] = useState("");
  const lookup = useOrderLookup(handleOrder, { allowsCache });
  const submitCode = () => lookup.lookUpTypedCode(codeText);

  function handleOrder(order) {
    setCodeText("");
    onOrder(order);
  }

  return (
    <Column gap={spacing.md} style={!isCompact && styles.fill}>
      <QrScanner
        hint={hint ?? t("scanner.hint")}
        isCompact={isCompact}
        onScan={lookup.lookUpScannedText}
      />
      {lookup.error && (
        <Column role="alert" aria-live="polite">
          <Banner tone="danger" icon="alert-circle" message={getErrorMessage(lookup.error)} />
        </Column>
      )}
      <Row align="flex-end">
        <TextField
          label={t("scanner.codeLabel")}
          placeholder={t("scanner.codePlaceholder", { codePrefix: activeBranch.codePrefix })}
          icon="keypad-outline"
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="search"
          value={codeText}
          onChange={setCodeText}
          onSubmitEditing={submitCode}
          style={styles.codeField}
        />
        <Button
          variant="tonal"
          label={t("scanner.find")}
          isLoading={lookup.isPending}
          disabled={!isOnline && !allowsCache}
          onPress={submitCode}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  codeField: { flex: 1 },
});
