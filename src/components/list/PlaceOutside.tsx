import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LiveText } from '@/components/text/LiveText';

export function PlaceOutside({ name }: { name: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <LiveText role="alert" centred testID="place-outside">
      {t('atlas.outside', { name })}
    </LiveText>
  );
}
