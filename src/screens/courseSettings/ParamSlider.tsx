import Slider from '@react-native-community/slider';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/button/IconButton';
import { Text } from '@/components/text/Text';
import { PARAM_RANGES, type ParamName } from '@/features/course';
import { send } from '@/state/course';
import { useTheme } from '@/theme/theme';
import { size } from '@/theme/tokens';

import { useStyles } from './CourseSettingsScreen.styles';

export function ParamSlider({ param, stored }: { param: ParamName; stored: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colours } = useTheme();
  const { min, max, step } = PARAM_RANGES[param];
  // Shown at once, so that quick taps add up while their writes are still under way.
  const [pending, setPending] = useState<number | null>(null);
  const value = pending ?? stored;
  const title = t(`course.params.${param}.title`);
  const shown = Number.isInteger(step) ? String(value) : t('common.percent', { value });

  const change = async (to: number): Promise<void> => {
    if (to === value) return;
    setPending(to);
    await send({ type: 'setParam', param, value: to });
    setPending((latest) => (latest === to ? null : latest));
  };

  return (
    <View style={styles.param}>
      <View style={styles.heading}>
        <Text variant="row">{title}</Text>
        <Text
          variant="title"
          colour="mintText"
          aria-live="polite"
          style={styles.value}
          testID={`${param}-value`}
        >
          {shown}
        </Text>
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
          onPress={() => change(Math.max(min, value - step))}
        />
        <Slider
          style={styles.slider}
          aria-label={title}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={value}
          aria-valuetext={shown}
          testID={`${param}-slider`}
          minimumValue={min}
          maximumValue={max}
          step={step}
          value={value}
          tapToSeek
          thumbSize={size.thumb}
          minimumTrackTintColor={colours.mintText}
          maximumTrackTintColor={colours.track}
          thumbTintColor={colours.heading}
          onValueChange={change}
        />
        <IconButton
          outlined
          repeats
          icon="add"
          label={t('course.more', { title })}
          disabled={value >= max}
          testID={`${param}-more`}
          onPress={() => change(Math.min(max, value + step))}
        />
      </View>
    </View>
  );
}
