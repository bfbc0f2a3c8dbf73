import { useState, type JSX } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, useColorScheme } from 'react-native';
import type { WidgetConfigurationScreenProps } from 'react-native-android-widget';

import { WIDGET_MODES, type WidgetMode } from '@/features/widget/types';
import { translatorFor } from '@/i18n/translator';
import { widgetColours } from '@/services/widgets/colours';
import { motion, radius, size, space, typeScale } from '@/theme/tokens';

import { readSnapshot, saveChoice } from './files';
import { drawWidget } from './task';

/** Android shows this on its own, without the app's database, so it cannot use the themed components. */
export function ModePicker({
  widgetInfo,
  renderWidget,
  setResult,
}: WidgetConfigurationScreenProps): JSX.Element {
  const [{ language, theme }] = useState(readSnapshot);
  const t = translatorFor(language);
  const colours = widgetColours(theme)[useColorScheme() === 'dark' ? 'dark' : 'light'];

  const choose = (mode: WidgetMode): void => {
    saveChoice(widgetInfo.widgetId, { mode });
    renderWidget(drawWidget(widgetInfo));
    setResult('ok');
  };

  return (
    <ScrollView style={{ backgroundColor: colours.page }} contentContainerStyle={styles.column}>
      <Text role="heading" style={[styles.title, { color: colours.heading }]}>
        {t('widget.choose')}
      </Text>
      {WIDGET_MODES.map((mode) => (
        <Pressable
          key={mode}
          role="button"
          onPress={() => choose(mode)}
          style={({ pressed }) => [
            styles.choice,
            { backgroundColor: colours.mint },
            pressed && styles.pressed,
          ]}
        >
          <Text style={[styles.label, { color: colours.onAccent }]}>{t(`widget.modes.${mode}`)}</Text>
        </Pressable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.column,
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: size.row,
  },
  title: { fontSize: typeScale.title[0], fontWeight: typeScale.title[2], textAlign: 'center' },
  choice: { minHeight: size.row, justifyContent: 'center', padding: space.sm, borderRadius: radius.button },
  pressed: { opacity: motion.dimmed },
  label: { fontSize: typeScale.button[0], fontWeight: typeScale.button[2], textAlign: 'center' },
});
