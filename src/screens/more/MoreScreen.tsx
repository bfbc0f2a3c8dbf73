import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TabScreen } from '@/components/layout/TabScreen';
import { Group } from '@/components/settings/Group';
import { LinkRow, ToggleRow } from '@/components/settings/rows';
import type { IconName } from '@/components/text/Icon';
import { LANGUAGE_NAMES } from '@/i18n/languages';
import type { PlainRoute } from '@/navigation/routes';
import { courseAtom, send } from '@/state/course';
import { settingsAtom } from '@/state/settings';

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { lang, theme } = useAtomValue(settingsAtom);
  const { typingEnabled } = useAtomValue(courseAtom).progress;
  const link = (route: PlainRoute, icon: IconName, title: string, description?: string): ReactNode => (
    <LinkRow
      {...{ icon, title, description }}
      testID={`open-${route}`}
      onPress={() => navigation.navigate(route)}
    />
  );
  return (
    <TabScreen title={t('tabs.more')}>
      <Group title={t('more.learning')}>
        {link('CourseSettings', 'options-outline', t('more.courseSettings'))}
        {link('MindCard', 'sparkles-outline', t('more.mindCard'))}
        <ToggleRow
          icon="text-outline"
          title={t('more.typing')}
          description={t('more.typingHelp')}
          testID="typing-mode"
          on={typingEnabled}
          onChange={(on) => send({ type: 'setTyping', on })}
        />
      </Group>
      <Group title={t('more.app')}>
        {link('Notifications', 'notifications-outline', t('more.notifications'))}
        {link('Language', 'language-outline', t('more.language'), LANGUAGE_NAMES[lang])}
        {link('Theme', 'contrast-outline', t('more.theme'), t(`themes.${theme}`))}
        {link('Backup', 'swap-vertical-outline', t('more.backup'))}
        {link('Parents', 'heart-outline', t('more.parents'))}
      </Group>
    </TabScreen>
  );
}
