import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { Button } from '@/components/button/Button';
import { Headline } from '@/components/feedback/Headline';
import { Row } from '@/components/layout/Row';
import { Screen } from '@/components/layout/Screen';
import { Figure } from '@/components/stats/Figure';
import type { Summary } from '@/features/course';
import { useTranslation } from '@/i18n/useTranslation';
import { flagsPresumedAtom, paramsAtom } from '@/state/courseViews';
import { space } from '@/theme/tokens';

import { useCloseScan } from './useCloseScan';

/** Eight answers can't place anyone more finely. */
const ROUNDED_TO = 5;

export function ScanResult({ summary: { answered, correct } }: { summary: Summary }): ReactNode {
  const { t } = useTranslation();
  const close = useCloseScan('leave');
  const presumed = ROUNDED_TO * Math.round(useAtomValue(flagsPresumedAtom) / ROUNDED_TO);
  const { newPerDay } = useAtomValue(paramsAtom);
  return (
    <Screen
      dock={<Button label={t('common.continue')} testID="scan-done" onPress={close} />}
      testID="scan-result"
    >
      <Headline mood="happy" title={t('scan.resultTitle')} message={t('scan.resultMessage')} />
      <Row gap={space.sm}>
        <Figure
          value={t('common.percent', { value: correct / answered })}
          label={t('summary.accuracy')}
          testID="scan-score"
        />
        <Figure value={presumed} label={t('scan.presumed')} testID="scan-presumed" />
        <Figure value={newPerDay} label={t('course.params.newPerDay.title')} />
      </Row>
    </Screen>
  );
}
