import Banner from "../../../components/Banner.js";
import { useErrorMessage } from "../../../hooks/useErrorMessage.js";
import { useSessionStore } from "../../../hooks/useSessionStore.js";

/** Explains a sign-out that the user did not ask for. */
export default function SignOutNotice() {
  const getErrorMessage = useErrorMessage();
  const code = useSessionStore((state) => state.signOutCode);
  if (!code) return null;

  return <Banner tone="warning" icon="lock-closed-outline" message={getErrorMessage({ code })} />;
}
