import { useOwnCertificates } from "../../../hooks/training/useEnrollments.js";
import CertificateViewer from "./CertificateViewer.js";

export default function OwnCertificateScreen({ route }) {
  const certificates = useOwnCertificates();
  const data = certificates.data?.find(
    ({ certificateNo }) => certificateNo === route.params.certificateNo,
  );

  return <CertificateViewer result={{ ...certificates, data }} />;
}
