import { useState } from "react";
import { useTranslation } from "react-i18next";
import QrScanner from "../../components/camera/QrScanner.js";
import ErrorText from "../../components/ErrorText.js";
import Field from "../../components/Field.js";
import IconButton from "../../components/IconButton.js";
import IconTile from "../../components/IconTile.js";
import ListCard from "../../components/ListCard.js";
import ListRow from "../../components/ListRow.js";
import Sheet from "../../components/Sheet.js";
import { parseQris } from "../../domain/branches/qris.js";
import { captureDomainError } from "../../domain/captureDomainError.js";

function QrisScanSheet({ onScan, onClose }) {
  const { t } = useTranslation();
  const [scanError, setScanError] = useState(null);

  function acceptPayload(text) {
    const payload = text.trim();
    const { error } = captureDomainError(() => parseQris(payload));
    setScanError(error);
    if (error) return;
    onClose();
    onScan(payload);
  }

  return (
    <Sheet title={t("branches.qris.scan")} onClose={onClose}>
      <QrScanner hint={t("branches.qris.scanHint")} onScan={acceptPayload} />
      <ErrorText error={scanError} />
    </Sheet>
  );
}

/** `value` is the scanned payload, or null. */
export default function QrisField({ value, onChange }) {
  const { t } = useTranslation();
  const [isScanning, setIsScanning] = useState(false);

  return (
    <Field label={t("paymentMethods.qris")}>
      <ListCard>
        <ListRow
          aria-label={t("branches.qris.scan")}
          leading={<IconTile icon="qr-code-outline" tone={value ? "success" : "primary"} />}
          title={value ? parseQris(value).merchantName : t("branches.qris.scan")}
          subtitle={value ? t("branches.qris.scanned") : t("branches.qris.hint")}
          action={
            value && (
              <IconButton
                icon="trash-outline"
                label={t("branches.qris.remove")}
                onPress={() => onChange(null)}
              />
            )
          }
          onPress={() => setIsScanning(true)}
        />
      </ListCard>
      {isScanning && <QrisScanSheet onScan={onChange} onClose={() => setIsScanning(false)} />}
    </Field>
  );
}
