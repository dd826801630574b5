import { useEffect, useState } from 'react';

/** Becomes true one task after the render in which `isReady` did, so that render can paint first. */
export function useHasPainted(isReady: boolean): boolean {
  const [hasPainted, setHasPainted] = useState(false);

  useEffect(() => {
    if (!isReady) return;
    const timer = setTimeout(() => setHasPainted(true));
    return () => clearTimeout(timer);
  }, [isReady]);

  return hasPainted;
}
