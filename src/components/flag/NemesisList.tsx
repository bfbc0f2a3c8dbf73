import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/card/Card';
import { Pill } from '@/components/stats/Pill';
import { ProgressBar } from '@/components/stats/ProgressBar';
import { SpokenView } from '@/components/text/SpokenView';
import { Text } from '@/components/text/Text';
import { useTranslation } from '@/i18n/useTranslation';
import { nemesisAtom } from '@/state/courseViews';

import { useStyles } from './Flag.styles';
import { FlagRow } from './FlagRow';

/** The most-missed flags: thumbnail, name, coral bar and miss count. */
export function NemesisList(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const nemeses = useAtomValue(nemesisAtom);
  const most = Math.max(...nemeses.map(({ misses }) => misses));
  return (
    <Card title={t('nemesis.listTitle')}>
      {nemeses.map(({ iso2, misses, mended }) => (
        <SpokenView key={iso2} testID="nemesis-row">
          <FlagRow iso2={iso2}>
            {mended && (
              <Text variant="group" colour="mintText">
                {t('nemesis.mended')}
              </Text>
            )}
            <View style={styles.misses}>
              <View style={styles.missBar}>
                <ProgressBar share={misses / most} colour={mended ? 'mint' : 'coral'} />
              </View>
              <Pill tone="coral" label={t('nemesis.misses', { count: misses })} />
            </View>
          </FlagRow>
        </SpokenView>
      ))}
    </Card>
  );
}
