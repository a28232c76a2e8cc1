import FormField from "../../components/FormField.js";
import { useSession } from "../../hooks/useSession.js";
import BranchSelectField from "../staff/BranchSelectField.js";

/** Asks for `form`'s `branchId` only while an owner views all branches. */
export default function BranchField({ form }) {
  const { selectedBranchId } = useSession();
  if (selectedBranchId !== null) return null;
  return <FormField form={form} name="branchId" as={BranchSelectField} />;
}
