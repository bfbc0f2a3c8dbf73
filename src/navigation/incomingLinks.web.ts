const waiting = location.pathname === '/' ? [] : [location.href];

/** A browser loads the page anew for a link, so there is only the first. */
export function receiveLinks(follow: (url: string) => void): () => void {
  waiting.splice(0).forEach(follow);
  return () => {};
}
