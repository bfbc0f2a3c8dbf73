import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/text/Icon';
import { SpokenView } from '@/components/text/SpokenView';
import { Text } from '@/components/text/Text';
import { useTranslation } from '@/i18n/useTranslation';
import { planAtom } from '@/state/courseViews';
import { size } from '@/theme/tokens';

import { useStyles } from './lesson.styles';

/** The count is a rounded estimate, so a fall of one or two is no news. */
export const hasFallen = (before: number, after: number): boolean => before - after > 2;

/** Flags known, before and after. */
export function KnownChange({ before }: { before: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const after = useAtomValue(planAtom).known;
  const changed = after > before || hasFallen(before, after);
  return (
    <SpokenView
      role="img"
      aria-label={t('summary.knownSpoken', { before: changed ? before : after, after })}
      style={styles.change}
      testID="known-change"
    >
      <Text variant="group" centred>
        {t('summary.known')}
      </Text>
      <View style={styles.numbers}>
        {changed && (
          <>
            <Text variant="display" colour="body">
              {before}
            </Text>
            <Icon name="arrow-forward" size={size.thumb} colour="body" />
          </>
        )}
        <Text variant="hero" colour={after > before ? 'mintText' : 'heading'}>
          {after}
        </Text>
      </View>
    </SpokenView>
  );
}
