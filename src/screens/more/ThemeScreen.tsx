import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { PageBar } from '@/components/layout/PageBar';
import { Screen } from '@/components/layout/Screen';
import { Group } from '@/components/settings/Group';
import { ChoiceRow } from '@/components/settings/rows';
import { THEMES } from '@/features/settings/settings';
import { useTranslation } from '@/i18n/useTranslation';
import { changeSettings, settingsAtom } from '@/state/settings';

export function ThemeScreen(): ReactNode {
  const { t } = useTranslation();
  const settings = useAtomValue(settingsAtom);
  return (
    <Screen bar={<PageBar title={t('more.theme')} />}>
      <Group choiceLabel={t('more.theme')}>
        {THEMES.map((theme) => (
          <ChoiceRow
            key={theme}
            title={t(`themes.${theme}`)}
            chosen={theme === settings.theme}
            testID={`theme-${theme}`}
            onPress={() => changeSettings({ theme })}
          />
        ))}
      </Group>
    </Screen>
  );
}
