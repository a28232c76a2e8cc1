import { useState } from "react";
import { previewImport } from "../../data/imports/commands.js";
import { useMutation } from "../../hooks/useMutation.js";
import { useSession } from "../../hooks/useSession.js";
import PreviewStep from "./preview/PreviewStep.js";
import ProgressStep from "./progress/ProgressStep.js";
import SourceStep from "./SourceStep.js";

/** `route.params` is `{ kind, communityId }`. Only the kind "members" has a `communityId`. */
export default function ImportScreen({ route }) {
  const { communityId = null, kind: initialKind = "customers" } = route.params ?? {};
  const { activeBranch } = useSession();
  const [kind, setKind] = useState(initialKind);
  const [draft, setDraft] = useState(null);
  const [importId, setImportId] = useState(null);
  const { error, ...mutation } = useMutation(previewImport, {
    onSuccess: (preview, request) => setDraft({ preview, request }),
  });
  // A preview writes nothing, so its error omits `mayHaveCommitted`.
  const previewMutation = {
    ...mutation,
    error: error && { code: error.code, details: error.details },
  };

  function previewSource(source) {
    previewMutation.run({ kind, communityId, source, settings: { branchId: activeBranch.id } });
  }

  if (importId) {
    return <ProgressStep communityId={communityId} importId={importId} preview={draft.preview} />;
  }
  if (draft) {
    return (
      <PreviewStep
        {...draft}
        previewMutation={previewMutation}
        onChangeSource={() => setDraft(null)}
        onStarted={setImportId}
      />
    );
  }
  return (
    <SourceStep
      kind={kind}
      communityId={communityId}
      previewMutation={previewMutation}
      onChangeKind={setKind}
      onSubmit={previewSource}
    />
  );
}
