import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { EarnedAwards } from '@/components/awards/EarnedAwards';
import { Button } from '@/components/button/Button';
import { Headline } from '@/components/feedback/Headline';
import { NemesisList } from '@/components/flag/NemesisList';
import { Row } from '@/components/layout/Row';
import { Screen } from '@/components/layout/Screen';
import { Figure } from '@/components/stats/Figure';
import type { Summary } from '@/features/course';
import { useTranslation } from '@/i18n/useTranslation';

export function FixResult({ summary: { answered, correct, awardIds } }: { summary: Summary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // The timer ends a Fix, so a tap meant for an answer may land here.
  const dock = (
    <Button label={t('common.done')} testID="fix-done" destructive onPress={() => navigation.goBack()} />
  );
  return (
    <Screen dock={dock} testID="fix-result">
      <Headline mood={2 * correct > answered ? 'happy' : 'calm'} title={t('fix.over')} />
      <Row>
        <Figure
          value={correct}
          label={t('fix.score')}
          icon={{ name: 'checkmark-circle', colour: 'mintText' }}
          testID="fix-score"
        />
        <Figure
          value={answered - correct}
          label={t('fix.missed')}
          icon={{ name: 'close-circle', colour: 'coralText' }}
        />
      </Row>
      <EarnedAwards ids={awardIds} />
      <NemesisList />
    </Screen>
  );
}
