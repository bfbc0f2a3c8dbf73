import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';

/** Hands over the link that is waiting, and each later one, once each. Returns the way to stop. */
export function receiveLinks(follow: (url: string) => void): () => void {
  const take = (url: string | null): void => {
    // The phone keeps its latest link until then: through onboarding, and for an activity that Android recreates.
    clearInitialURL();
    if (url !== null) follow(url);
  };
  take(getLinkingURL());
  const subscription = addEventListener('url', ({ url }) => take(url));
  return () => subscription.remove();
}
