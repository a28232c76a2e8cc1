import { useTranslation } from "react-i18next";
import Button from "../../../components/Button.js";
import RecordScreen from "../../../components/RecordScreen.js";
import Row from "../../../components/Row.js";
import ScreenContainer from "../../../components/ScreenContainer.js";
import { useSharing } from "../../../hooks/useSharing.js";
import { createCertificateDocument, createCertificateText } from "./certificateDocument.js";
import CertificatePreview from "./CertificatePreview.js";

function CertificateActions({ text }) {
  const { t } = useTranslation();
  const { printHtml, sharePdf } = useSharing();

  return (
    <Row>
      <Button
        fill
        variant="outline"
        icon="print-outline"
        label={t("certificate.print")}
        onPress={() => printHtml(createCertificateDocument(text))}
      />
      <Button
        fill
        icon="share-outline"
        label={t("certificate.share")}
        onPress={() => sharePdf(createCertificateDocument(text))}
      />
    </Row>
  );
}

/** A whole screen. `result` is the query result of one passed enrollment. */
export default function CertificateViewer({ result }) {
  const { t, i18n } = useTranslation();
  const text = result.data && createCertificateText(result.data, i18n);

  return (
    <RecordScreen title={t("certificate.title")} result={result} skeletonHeights={[460]}>
      {() => (
        <ScreenContainer title={t("certificate.title")} footer={<CertificateActions text={text} />}>
          <CertificatePreview text={text} />
        </ScreenContainer>
      )}
    </RecordScreen>
  );
}
