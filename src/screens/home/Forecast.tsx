import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/card/Card';
import { SpokenView } from '@/components/text/SpokenView';
import { Text } from '@/components/text/Text';
import { useTranslation } from '@/i18n/useTranslation';
import { DAY_MS, localDay } from '@/lib/calendar';
import { nowAtom } from '@/state/clock';
import { planAtom } from '@/state/courseViews';
import { size, space } from '@/theme/tokens';

import { useStyles } from './HomeScreen.styles';

export function Forecast(): ReactNode {
  const { t, language } = useTranslation();
  const styles = useStyles();
  const now = useAtomValue(nowAtom);
  const reviews = useAtomValue(planAtom).forecast;
  const most = Math.max(...reviews);
  if (most === 0) return null;
  const weekdays = new Intl.DateTimeFormat(language, { weekday: 'short', timeZone: 'UTC' });
  return (
    <Card title={t('home.forecast')} testID="forecast">
      <View style={styles.days}>
        {reviews.map((count, index) => {
          const day = weekdays.format((localDay(now) + index + 1) * DAY_MS);
          return (
            <SpokenView
              key={index}
              role="img"
              aria-label={t('home.forecastDay', { day, count })}
              style={styles.day}
            >
              <Text variant="tab">{count}</Text>
              <View
                style={[
                  styles.dayBar,
                  count === 0 && styles.emptyBar,
                  { height: space.xs + (size.row * count) / most },
                ]}
              />
              <Text variant="caption">{day}</Text>
            </SpokenView>
          );
        })}
      </View>
    </Card>
  );
}
