import ProgressStep from "./progress/ProgressStep.js";

export default function ImportDetailScreen({ route }) {
  const { communityId = null, importId } = route.params;
  return <ProgressStep communityId={communityId} importId={importId} />;
}
