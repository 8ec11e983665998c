import { useEffect } from 'react';

export const activeKeepAwakeTags = new Set();

export function useKeepAwake(tag) {
  useEffect(() => {
    activeKeepAwakeTags.add(tag);
    return () => activeKeepAwakeTags.delete(tag);
  }, [tag]);
}
