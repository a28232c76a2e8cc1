import { useTranslation } from "react-i18next";
import Button from "../../../components/Button.js";
import Row from "../../../components/Row.js";
import { useSharing } from "../../../hooks/useSharing.js";

/** Prints `createDocument()`, or shares it as a PDF. */
export default function DocumentActions({ createDocument }) {
  const { t } = useTranslation();
  const { printHtml, sharePdf } = useSharing();

  return (
    <Row>
      <Button
        variant="outline"
        icon="print-outline"
        label={t("community.receipt.print")}
        onPress={() => printHtml(createDocument())}
      />
      <Button
        fill
        icon="share-outline"
        label={t("community.receipt.share")}
        onPress={() => sharePdf(createDocument())}
      />
    </Row>
  );
}
