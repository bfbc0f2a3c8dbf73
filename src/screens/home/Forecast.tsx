import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/card/Card';
import { Text } from '@/components/text/Text';
import { forecast } from '@/features/course/plan';
import { localDay, weekday } from '@/features/time/calendar';
import { nowAtom } from '@/state/clock';
import { courseAtom } from '@/state/course';
import { size, space } from '@/theme/tokens';

import { useStyles } from './HomeScreen.styles';

export function Forecast(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useAtomValue(nowAtom);
  const reviews = forecast(useAtomValue(courseAtom), now);
  const most = Math.max(...reviews);
  if (most === 0) return null;
  return (
    <Card title={t('home.forecast')} testID="forecast">
      <View style={styles.days}>
        {reviews.map((count, index) => {
          // From the catalog, because setting up Intl.DateTimeFormat would slow every start.
          const day = t(`weekdays.${weekday(localDay(now) + index + 1)}`);
          return (
            <View
              key={index}
              accessible
              role="img"
              aria-label={t('home.forecastDay', { day, count })}
              style={styles.day}
            >
              <Text variant="tab">{count}</Text>
              <View
                style={[
                  styles.bar,
                  count === 0 && styles.emptyBar,
                  { height: space.xs + (size.row * count) / most },
                ]}
              />
              <Text variant="caption">{day}</Text>
            </View>
          );
        })}
      </View>
    </Card>
  );
}
