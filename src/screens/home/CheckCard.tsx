import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { Fragment, type ReactNode } from 'react';

import { Button } from '@/components/button/Button';
import { Card } from '@/components/card/Card';
import { ProgressBar } from '@/components/stats/ProgressBar';
import { Text } from '@/components/text/Text';
import { countriesIn } from '@/countries/catalog';
import type { Continent } from '@/countries/types';
import { useTranslation } from '@/i18n/useTranslation';
import { checksAtom, preferencesAtom } from '@/state/courseViews';

/** Offers a check of the focus, and the rest of each that was left. */
export function CheckCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { focus } = useAtomValue(preferencesAtom);
  const begun = useAtomValue(checksAtom);
  const about = (area: Continent | null) => ({
    area: t(`continents.${area ?? 'world'}`),
    total: countriesIn(area).length,
  });
  const open = (area: Continent | null) => (): void =>
    navigation.navigate('Lesson', { type: 'startCheck', area });
  return (
    <Card title={t('check.title')}>
      {begun.map(({ area, left }) => {
        const done = about(area).total - left.length;
        const progress = t('check.progress', { ...about(area), done });
        return (
          <Fragment key={area}>
            <Text>{progress}</Text>
            <ProgressBar share={done / about(area).total} />
            <Button
              tone="yellow"
              label={t('common.continue')}
              hint={progress}
              testID="resume-check"
              onPress={open(area)}
            />
          </Fragment>
        );
      })}
      {!begun.some(({ area }) => area === focus) && (
        <>
          <Text>{t('check.help', about(focus))}</Text>
          <Button tone="plain" label={t('check.start')} testID="start-check" onPress={open(focus)} />
        </>
      )}
    </Card>
  );
}
