import { useEnrollment } from "../../../hooks/training/useEnrollments.js";
import CertificateViewer from "./CertificateViewer.js";

export default function CertificateScreen({ route }) {
  return <CertificateViewer result={useEnrollment(route.params.enrollmentId)} />;
}
