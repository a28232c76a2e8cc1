import { useTranslation } from "react-i18next";
import EmptyState from "../../../components/EmptyState.js";
import Illustration from "../../../components/Illustration.js";
import ListCard from "../../../components/ListCard.js";
import ListRow from "../../../components/ListRow.js";
import PaginatedList from "../../../components/PaginatedList.js";
import ScreenContainer from "../../../components/ScreenContainer.js";
import { formatPeriod } from "../../../domain/dateFormat.js";
import { useOwnCertificates } from "../../../hooks/training/useEnrollments.js";

export default function OwnCertificateListScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const certificates = useOwnCertificates();

  return (
    <ScreenContainer title={t("certificate.own")} isScrollable={false}>
      <PaginatedList
        result={certificates}
        keyExtractor={({ certificateNo }) => certificateNo}
        emptyState={
          <EmptyState
            illustration="certificate"
            title={t("certificate.emptyTitle")}
            hint={t("certificate.emptyHint")}
          />
        }
        renderItem={({ item: { courseTitle, courseDate, certificateNo } }) => (
          <ListCard>
            <ListRow
              leading={<Illustration name="certificate" />}
              title={courseTitle}
              subtitle={`${formatPeriod(courseDate, "date", i18n.language)} · ${certificateNo}`}
              onPress={() => navigation.navigate("OwnCertificate", { certificateNo })}
            />
          </ListCard>
        )}
      />
    </ScreenContainer>
  );
}
