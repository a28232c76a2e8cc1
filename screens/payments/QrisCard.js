import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Banner from "../../components/Banner.js";
import Card from "../../components/Card.js";
import Column from "../../components/Column.js";
import QrCode from "../../components/QrCode.js";
import Row from "../../components/Row.js";
import Text, { MAX_COMPACT_FONT_SCALE } from "../../components/Text.js";
import { parseQris } from "../../domain/branches/qris.js";
import { formatRupiah } from "../../domain/money.js";
import { OWNER_ROLES } from "../../domain/roles.js";
import { useHasRole, useSession } from "../../hooks/useSession.js";
import { spacing } from "../../theme/index.js";

const CODE_SIZE = 168;

/** The branch's static code, unchanged. It holds no amount, so the customer types `amountIdr`. */
export default function QrisCard({ branchId, amountIdr }) {
  const { t } = useTranslation();
  const isOwner = useHasRole(OWNER_ROLES);
  const { qris } = useSession().getBranch(branchId);

  if (!qris)
    return isOwner && <Banner icon="qr-code-outline" message={t("payments.qris.missing")} />;
  const { merchantName } = parseQris(qris);

  return (
    <Card>
      <Row wrap justify="center" gap={spacing.md}>
        <QrCode value={qris} size={CODE_SIZE} label={t("payments.qris.code", { merchantName })} />
        <Column align="center" gap={spacing.xs}>
          <Text variant="captionStrong" align="center" style={styles.merchant}>
            {merchantName}
          </Text>
          <Text variant="title" tone="primary" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {formatRupiah(amountIdr)}
          </Text>
        </Column>
      </Row>
      <Text variant="caption" tone="secondary" align="center">
        {t("payments.qris.hint")}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Keeps a long name beside the code. Only a wide amount moves below it.
  merchant: { maxWidth: 116 },
});
