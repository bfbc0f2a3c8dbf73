import type { ReactNode } from 'react';

import { LiveText } from '@/components/text/LiveText';
import { useTranslation } from '@/i18n/useTranslation';

export function PlaceOutside({ name }: { name: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <LiveText role="alert" centred testID="place-outside">
      {t('atlas.outside', { name })}
    </LiveText>
  );
}
