import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Avatar from "../../components/Avatar.js";
import Banner from "../../components/Banner.js";
import FormField from "../../components/FormField.js";
import FormSheet from "../../components/FormSheet.js";
import ListCard from "../../components/ListCard.js";
import ListRow from "../../components/ListRow.js";
import SegmentedControl from "../../components/SegmentedControl.js";
import SwitchField from "../../components/SwitchField.js";
import { updateStaff } from "../../data/staff/staff.js";
import {
  getAccess,
  hasSameAccess,
  isActiveOwner,
  staffAccessSchema,
} from "../../domain/staff/staff.js";
import { useMutation } from "../../hooks/useMutation.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";
import { useSession } from "../../hooks/useSession.js";
import OpenSessionNotice from "../cash/OpenSessionNotice.js";
import BranchSelectField from "./BranchSelectField.js";
import { ROLE_STYLES } from "./roleStyles.js";
import StaffPinSheet from "./StaffPinSheet.js";

export default function StaffAccessSheet({ staff, onClose }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const { id: staffId, name, email, hasPin } = staff;
  const [expectedAccess, setExpectedAccess] = useState(getAccess(staff));
  const [isSettingPin, setIsSettingPin] = useState(false);
  const form = useSchemaForm(staffAccessSchema, expectedAccess);
  const access = useWatch({ control: form.control });
  const isRemovingOwner = isActiveOwner(staff) && !isActiveOwner(access);
  const mutation = useMutation(updateStaff, {
    successMessage: t("staff.saved", { name }),
    onSuccess: onClose,
    onError({ code, details }) {
      if (code !== "staff/access-changed") return;
      setExpectedAccess(details);
      form.reset(details);
    },
  });
  const roleOptions = Object.keys(ROLE_STYLES).map((value) => ({
    value,
    label: t(`roles.${value}`),
  }));

  return (
    <FormSheet
      title={t("staff.accessTitle")}
      form={form}
      mutation={mutation}
      submitLabel={t("staff.save")}
      onSubmit={(values) => mutation.run({ staffId, expectedAccess, ...values })}
      onClose={onClose}
    >
      {!hasSameAccess(expectedAccess, access) && (
        <OpenSessionNotice staffId={staffId} onNavigate={onClose} />
      )}
      <ListCard>
        <ListRow
          leading={<Avatar name={name} />}
          title={name}
          subtitle={email ?? t("pins.pinOnly")}
        />
        {staff.role !== "owner" && (
          <ListRow
            title={hasPin ? t("pins.change") : t("pins.give")}
            subtitle={t("pins.changeHint")}
            onPress={() => setIsSettingPin(true)}
          />
        )}
        <FormField
          form={form}
          name="active"
          as={SwitchField}
          label={t("staff.hasAccess")}
          hint={t("staff.hasAccessHint")}
        />
      </ListCard>
      {isRemovingOwner && (
        <Banner
          tone="warning"
          icon="warning-outline"
          message={
            staffId === user.uid ? t("staff.ownAccessWarning") : t("staff.ownerRemovalWarning")
          }
        />
      )}
      <FormField
        form={form}
        name="role"
        as={SegmentedControl}
        label={t("staff.role")}
        hint={t(`staff.roleHints.${access.role}`)}
        options={roleOptions}
      />
      <FormField form={form} name="branchId" as={BranchSelectField} />
      {isSettingPin && <StaffPinSheet staff={staff} onClose={() => setIsSettingPin(false)} />}
    </FormSheet>
  );
}
