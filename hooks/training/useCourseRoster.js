import { useEffect, useState } from "react";
import { getCourseRoster } from "../../data/training/courses.js";
import { useClient } from "../useClient.js";

/** Returns the result shape of useLiveQuery. The roster is not live: `retry` reloads it. */
export function useCourseRoster({ id: courseId, enrolledCount }) {
  const client = useClient();
  const [{ data, error = null }, setState] = useState({});
  const [requestCount, setRequestCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    getCourseRoster(client, courseId).then(
      (roster) => isCurrent && setState({ data: roster }),
      (requestError) => isCurrent && setState({ error: requestError }),
    );
    return () => {
      isCurrent = false;
    };
  }, [client, courseId, enrolledCount, requestCount]);

  function retry() {
    setState({ data });
    setRequestCount((count) => count + 1);
  }

  return { data, error, isLoading: !data && !error, cachedAt: null, retry };
}
