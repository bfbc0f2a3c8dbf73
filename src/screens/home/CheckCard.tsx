import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button/Button';
import { Card } from '@/components/card/Card';
import { ProgressBar } from '@/components/stats/ProgressBar';
import { Text } from '@/components/text/Text';
import { countriesIn } from '@/countries/catalog';
import type { Continent } from '@/countries/types';
import { checkAtom, preferencesAtom } from '@/state/courseViews';

/** Offers a check of the focus, and the rest of one that was left. */
export function CheckCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { focus } = useAtomValue(preferencesAtom);
  const begun = useAtomValue(checkAtom);
  const about = (area: Continent | null) => ({
    area: t(`continents.${area ?? 'world'}`),
    total: countriesIn(area).length,
  });
  const open = (area: Continent | null) => (): void =>
    navigation.navigate('Lesson', { type: 'startCheck', area });
  const done = begun ? countriesIn(begun.area).length - begun.left.length : 0;
  return (
    <Card title={t('check.title')}>
      {begun && done > 0 && (
        <>
          <Text>{t('check.progress', { ...about(begun.area), done })}</Text>
          <ProgressBar share={done / about(begun.area).total} />
          <Button
            tone="yellow"
            label={t('common.continue')}
            testID="resume-check"
            onPress={open(begun.area)}
          />
        </>
      )}
      {(done === 0 || begun?.area !== focus) && (
        <>
          <Text>{t('check.help', about(focus))}</Text>
          <Button tone="plain" label={t('check.start')} testID="start-check" onPress={open(focus)} />
        </>
      )}
    </Card>
  );
}
