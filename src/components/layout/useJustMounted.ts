import { useEffect, useState } from 'react';

export function useJustMounted(forMs: number): boolean {
  const [justMounted, setJustMounted] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setJustMounted(false), forMs);
    return () => clearTimeout(timer);
  }, [forMs]);
  return justMounted;
}
