import { useTranslation } from "react-i18next";
import AmountInput from "../../../components/AmountInput.js";
import Banner from "../../../components/Banner.js";
import Field from "../../../components/Field.js";
import FormField from "../../../components/FormField.js";
import FormScreen from "../../../components/FormScreen.js";
import PeriodStepper from "../../../components/PeriodStepper.js";
import { saveDuesPlan } from "../../../data/community/commands.js";
import {
  getFirstPeriodRange,
  getResumePeriodRange,
  hasIssuedDues,
} from "../../../domain/community/duesPlan.js";
import { duesPlanSchema } from "../../../domain/community/schemas.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import { useCommunityMutation } from "../../../hooks/community/useCommunityMutation.js";
import { useExpectedRecord } from "../../../hooks/useExpectedRecord.js";
import { useSchemaForm } from "../../../hooks/useSchemaForm.js";
import DuesPlanActions from "./DuesPlanActions.js";

const AMOUNT_PRESETS = [{ amountIdr: 25000 }, { amountIdr: 50000 }, { amountIdr: 100000 }];
const DEFAULT_DUE_DAY = 10;

export default function DuesPlanScreen({ navigation }) {
  const { t } = useTranslation();
  const { community, currentPeriod } = useCommunity();
  const toFormValues = ({ duesPlan }) =>
    duesPlan ?? {
      amountIdr: "",
      dueDay: DEFAULT_DUE_DAY,
      firstPeriod: getResumePeriodRange(community, currentPeriod).min,
    };
  const form = useSchemaForm(duesPlanSchema, toFormValues(community));
  const { expectedRecord, showStoredRecord } = useExpectedRecord(community, form, toFormValues);
  const mutation = useCommunityMutation(saveDuesPlan, {
    successMessage: t("community.plan.saved"),
    onSuccess: () => navigation.goBack(),
    onError: showStoredRecord,
  });

  function discardForm() {
    form.reset();
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t("community.plan.title")}
      form={form}
      mutation={mutation}
      submitLabel={t("community.plan.save")}
      onSubmit={(duesPlan) => mutation.run({ ...duesPlan, expectedRecord })}
    >
      <FormField
        form={form}
        name="amountIdr"
        as={AmountInput}
        label={t("community.plan.amount")}
        presets={AMOUNT_PRESETS}
      />
      <FormField
        form={form}
        name="dueDay"
        label={t("community.plan.dueDay")}
        hint={t("community.plan.dueDayHint")}
        icon="calendar-outline"
        keyboardType="number-pad"
      />
      {hasIssuedDues(community) ? (
        <Banner message={t("community.plan.changeNotice")} />
      ) : (
        <>
          <Field label={t("community.plan.firstPeriod")}>
            <FormField
              form={form}
              name="firstPeriod"
              as={PeriodStepper}
              {...getFirstPeriodRange(community, currentPeriod)}
            />
          </Field>
          <Banner message={t("community.plan.scheduleNotice")} />
        </>
      )}
      {community.duesPlan && <DuesPlanActions onEnded={discardForm} />}
    </FormScreen>
  );
}
