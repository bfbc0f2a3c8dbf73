import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/text/Text';

/** A message may quote a value from a file, which can be of any length. */
const LONGEST = 200;

/** The technical cause, for a grown-up to read or pass on. */
export function Detail({ text }: { text: string | undefined }): ReactNode {
  const { t } = useTranslation();
  if (text === undefined) return null;
  return (
    <Text variant="caption" centred selectable testID="fault-detail">
      {t('faults.detail', { detail: text.replace(/^Error: /, '').slice(0, LONGEST) })}
    </Text>
  );
}
