import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { UnseenFlags } from '@/components/flag/UnseenFlags';
import { useCountInSight } from '@/components/later/useCountInSight';
import { useSettled } from '@/components/later/useSettled';
import { searchCountries } from '@/countries/names';
import { useTranslation } from '@/i18n/useTranslation';
import { rooms } from '@/theme/rooms';
import { flagBox } from '@/theme/tokens';

/** Loads the flags that the atlas opens on, so that its first rows come with their pictures. */
export function FirstFlags(): ReactNode {
  const { language } = useTranslation();
  const inSight = useCountInSight(rooms.atlas);
  // Not under a screen that has just opened, which it would hold up.
  if (!useSettled(!useIsFocused())) return null;
  const first = searchCountries('', language).slice(0, inSight);
  return <UnseenFlags flags={first.map(({ iso2 }) => iso2)} box={flagBox.thumbnail} />;
}
