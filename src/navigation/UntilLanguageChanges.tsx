import { useNavigationState, useRoute } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { useTranslation } from '@/i18n/useTranslation';

/** A change of language closes the tabs that are not chosen, which is far quicker than redrawing them unseen. */
export function UntilLanguageChanges({ children }: { children: ReactNode }): ReactNode {
  const { language } = useTranslation();
  const { key } = useRoute();
  const chosen = useNavigationState(({ routes, index }) => routes[index]?.key === key);
  const [drawnIn, setDrawnIn] = useState<string | null>(language);
  const open = chosen || drawnIn === language;
  if (drawnIn !== (open ? language : null)) setDrawnIn(open ? language : null);
  return open && children;
}
