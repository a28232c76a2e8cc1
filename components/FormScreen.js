import { useNavigation } from "@react-navigation/native";
import { useFormState } from "react-hook-form";
import ErrorText from "./ErrorText.js";
import SaveButton from "./SaveButton.js";
import PendingSaveSheet from "./saves/PendingSaveSheet.js";
import ScreenContainer from "./ScreenContainer.js";

/** A screen that submits `form` to `onSubmit`, or else to `mutation.run`. */
export default function FormScreen({
  form,
  mutation,
  onSubmit = mutation.run,
  submitLabel,
  submitIcon,
  submitVariant,
  children,
  ...screenProps
}) {
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: form.control });

  return (
    <ScreenContainer
      isForm
      hasUnsavedChanges={isDirty && !mutation.isSuccess && !mutation.pendingSave}
      footer={
        <>
          <ErrorText error={mutation.error} />
          <SaveButton
            mutation={mutation}
            label={submitLabel}
            icon={submitIcon}
            variant={submitVariant}
            onPress={form.handleSubmit((values) => onSubmit(values))}
          />
        </>
      }
      {...screenProps}
    >
      {children}
      {mutation.pendingSave && (
        <PendingSaveSheet save={mutation.pendingSave} onClose={navigation.goBack} />
      )}
    </ScreenContainer>
  );
}
