import { createImportFile } from "../../data/imports/commands.js";
import { useErrorToast } from "../useErrorMessage.js";
import { useMutation } from "../useMutation.js";
import { useSharing } from "../useSharing.js";

/** Returns a mutation whose `run({ rows })` shares them as an .xlsx file named `title`. */
export function useImportFile(title) {
  const { shareWorkbook } = useSharing();
  return useMutation(createImportFile, {
    onSuccess: ({ base64 }) => shareWorkbook({ title, base64 }),
    onError: useErrorToast(),
  });
}
