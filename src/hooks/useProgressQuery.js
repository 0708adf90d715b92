import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

/** Runs `task(onProgress)` once for each `taskKey`. Returns its `query` and its `progress`. */
export function useProgressQuery(taskKey, task) {
  const [progress, setProgress] = useState(0);
  const query = useQuery({
    queryKey: ['progress', taskKey],
    queryFn: () => {
      setProgress(0);
      // Whole percents, so that thousands of progress events cause at most 100 renders.
      return task(fraction => setProgress(Math.round(fraction * 100) / 100));
    },
    staleTime: 'static',
  });
  return { query, progress };
}
