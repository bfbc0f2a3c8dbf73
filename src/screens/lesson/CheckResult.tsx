import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { EarnedAwards } from '@/components/awards/EarnedAwards';
import { Button } from '@/components/button/Button';
import { Card } from '@/components/card/Card';
import { Headline } from '@/components/feedback/Headline';
import { FlagRow } from '@/components/flag/FlagRow';
import { InSightFirst } from '@/components/later/InSightFirst';
import { Row } from '@/components/layout/Row';
import { Screen } from '@/components/layout/Screen';
import { Text } from '@/components/text/Text';
import type { Summary } from '@/features/course';
import { useTranslation } from '@/i18n/useTranslation';
import { send } from '@/state/course';
import { rooms } from '@/theme/rooms';

import { KnownChange } from './KnownChange';

export function CheckResult({ summary }: { summary: Summary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { answered, correct, missed } = summary;
  const hasMissed = missed.length > 0;
  const dock = (
    <Row>
      <Button
        tone={hasMissed ? 'plain' : 'mint'}
        label={t('common.done')}
        testID="check-done"
        onPress={() => navigation.goBack()}
      />
      {hasMissed && (
        <Button
          label={t('check.learn')}
          testID="learn-missed"
          onPress={() => send({ type: 'learnFlags', flags: missed })}
        />
      )}
    </Row>
  );
  return (
    <Screen dock={dock} testID="check-result">
      <Headline
        mood={2 * correct > answered ? 'happy' : 'calm'}
        title={t('check.score', { right: correct, total: answered })}
      />
      <KnownChange before={summary.knownBefore} />
      <EarnedAwards ids={summary.awardIds} />
      {hasMissed && (
        <Card title={t('check.missed')} testID="check-missed">
          <Text>{t('check.queued')}</Text>
          <InSightFirst room={rooms.checkResult}>
            {missed.map((iso2) => (
              <FlagRow key={iso2} iso2={iso2} />
            ))}
          </InSightFirst>
        </Card>
      )}
    </Screen>
  );
}
