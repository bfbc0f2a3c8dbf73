import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/button/IconButton';
import { LiveText } from '@/components/text/LiveText';
import { SpokenView } from '@/components/text/SpokenView';
import { Text } from '@/components/text/Text';
import { PARAM_RANGES, type ParamName } from '@/features/course';
import { useTranslation } from '@/i18n/useTranslation';
import { clamp } from '@/lib/math';
import { send } from '@/state/course';

import { useStyles } from './CourseSettingsScreen.styles';
import { Track } from './Track';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function ParamSlider({ param, stored }: { param: ParamName; stored: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { min, max, step } = PARAM_RANGES[param];
  // Shown at once, so that quick taps add up while their writes are still under way.
  const [pending, setPending] = useState<number | null>(null);
  const value = pending ?? stored;
  const title = t(`course.params.${param}.title`);
  const shown = Number.isInteger(step) ? String(value) : t('common.percent', { value });
  // Phones take only whole numbers as a range.
  const whole = (number: number): number => Math.round(Number.isInteger(step) ? number : number * 100);

  const change = async (wanted: number): Promise<void> => {
    const to = clamp(Number(wanted.toFixed(2)), min, max);
    if (to === value) return;
    setPending(to);
    await send({ type: 'setParam', param, value: to });
    setPending((latest) => (latest === to ? null : latest));
  };

  return (
    <View style={styles.param}>
      <View style={styles.heading}>
        <Text variant="row">{title}</Text>
        <LiveText variant="title" colour="mintText" style={styles.value} testID={`${param}-value`}>
          {shown}
        </LiveText>
      </View>
      <Text variant="caption">{t(`course.params.${param}.help`)}</Text>
      <View style={styles.line}>
        <IconButton
          outlined
          repeats
          icon="remove"
          label={t('course.less', { title })}
          disabled={value <= min}
          testID={`${param}-less`}
          onPress={() => change(value - step)}
        />
        <SpokenView
          style={styles.slider}
          // iOS gives `role="slider"` no trait.
          accessibilityRole="adjustable"
          aria-label={title}
          aria-valuemin={whole(min)}
          aria-valuemax={whole(max)}
          aria-valuenow={whole(value)}
          aria-valuetext={shown}
          accessibilityActions={ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            change(value + (nativeEvent.actionName === 'increment' ? step : -step))
          }
          testID={`${param}-slider`}
        >
          <Track
            share={(value - min) / (max - min)}
            onSeek={(share) => change(min + Math.round((share * (max - min)) / step) * step)}
          />
        </SpokenView>
        <IconButton
          outlined
          repeats
          icon="add"
          label={t('course.more', { title })}
          disabled={value >= max}
          testID={`${param}-more`}
          onPress={() => change(value + step)}
        />
      </View>
    </View>
  );
}
