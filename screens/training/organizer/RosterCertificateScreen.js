import CertificateViewer from "../certificate/CertificateViewer.js";

/** An organizer cannot read an enrollment's document, so the route holds the roster's copy. */
export default function RosterCertificateScreen({ route }) {
  return <CertificateViewer result={{ data: route.params.enrollment }} />;
}
