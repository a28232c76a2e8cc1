import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner.js";
import FormField from "../../components/FormField.js";
import FormScreen from "../../components/FormScreen.js";
import LocationField from "../../components/map/LocationField.js";
import { saveBranch } from "../../data/branches/branches.js";
import { branchSchema, DEFAULT_GEOFENCE_M } from "../../domain/branches/branch.js";
import { formatTimeOfDay } from "../../domain/branches/openingHours.js";
import { getCoordinates } from "../../domain/coordinates.js";
import { formatPhoneNumber } from "../../domain/phoneNumber.js";
import { useDocumentId } from "../../hooks/useDocumentId.js";
import { useExpectedRecord } from "../../hooks/useExpectedRecord.js";
import { useMutation } from "../../hooks/useMutation.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";
import { useSession } from "../../hooks/useSession.js";
import BranchIdentityFields from "./BranchIdentityFields.js";
import OpeningHoursFields from "./OpeningHoursFields.js";
import QrisField from "./QrisField.js";

const BLANK_BRANCH = {
  name: "",
  codePrefix: "",
  timeZone: null,
  address: "",
  phone: "",
  openingHours: null,
  qris: null,
  location: null,
  geofenceM: DEFAULT_GEOFENCE_M,
};

function toFormValues({ name, codePrefix, timeZone, address, geofenceM, qris, ...branch }) {
  const { phone, openingHours } = branch;
  return {
    name,
    codePrefix,
    timeZone,
    address,
    geofenceM,
    qris,
    phone: phone ? formatPhoneNumber(phone) : "",
    location: getCoordinates(branch),
    openingHours: openingHours && {
      ...openingHours,
      opensAt: formatTimeOfDay(openingHours.opensAt),
      closesAt: formatTimeOfDay(openingHours.closesAt),
    },
  };
}

export default function BranchFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { branches, getBranch } = useSession();
  const branch = getBranch(route.params?.branchId);
  const newBranchId = useDocumentId();
  const form = useSchemaForm(branchSchema, branch ? toFormValues(branch) : BLANK_BRANCH);
  const { expectedRecord, showStoredRecord } = useExpectedRecord(branch, form, toFormValues);
  const mutation = useMutation(saveBranch, {
    successMessage: t("branches.saved"),
    onSuccess: () => navigation.goBack(),
    onError: showStoredRecord,
  });
  const takenPrefixes = branches
    .filter(({ id }) => id !== newBranchId)
    .map(({ codePrefix }) => codePrefix);

  return (
    <FormScreen
      title={branch ? t("branches.edit") : t("branches.add")}
      form={form}
      mutation={mutation}
      submitLabel={t("branches.save")}
      onSubmit={(values) =>
        mutation.run({ branchId: branch?.id ?? newBranchId, expectedRecord, ...values })
      }
    >
      {branch ? (
        <>
          <Banner
            icon="lock-closed-outline"
            title={`${branch.codePrefix} · ${branch.timeZone}`}
            message={t("branches.immutableHint")}
          />
          <FormField form={form} name="name" label={t("branches.name")} autoCapitalize="words" />
        </>
      ) : (
        <BranchIdentityFields form={form} takenPrefixes={takenPrefixes} />
      )}
      <FormField form={form} name="address" label={t("branches.address")} multiline />
      <FormField
        form={form}
        name="phone"
        label={t("branches.phone")}
        hint={t("branches.phoneHint")}
        keyboardType="phone-pad"
      />
      <OpeningHoursFields form={form} />
      <FormField form={form} name="qris" as={QrisField} />
      <FormField
        form={form}
        name="location"
        as={LocationField}
        label={t("branches.location")}
        hint={t("branches.locationHint")}
      />
      <FormField
        form={form}
        name="geofenceM"
        label={t("branches.geofence")}
        hint={t("branches.geofenceHint")}
        suffix={t("branches.geofenceUnit")}
        keyboardType="number-pad"
      />
    </FormScreen>
  );
}
