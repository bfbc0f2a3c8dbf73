import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { Screen } from '@/components/layout/Screen';
import { Group } from '@/components/settings/Group';
import { LinkRow, SwitchRow } from '@/components/settings/rows';
import type { IconName } from '@/components/text/Icon';
import { LANGUAGE_NAMES } from '@/i18n/languages';
import { useTranslation } from '@/i18n/useTranslation';
import type { PlainRoute } from '../routes';
import { send } from '@/state/course';
import { preferencesAtom } from '@/state/courseViews';
import { settingsAtom } from '@/state/settings';

interface PageRowProps {
  route: PlainRoute;
  icon: IconName;
  title: string;
  description?: string;
}

function PageRow({ route, ...row }: PageRowProps): ReactNode {
  const navigation = useNavigation();
  return <LinkRow {...row} testID={`open-${route}`} onPress={() => navigation.navigate(route)} />;
}

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const { lang, theme } = useAtomValue(settingsAtom);
  const { typingEnabled } = useAtomValue(preferencesAtom);
  return (
    <Screen inTab>
      <Group title={t('more.learning')}>
        <PageRow route="CourseSettings" icon="options-outline" title={t('more.courseSettings')} />
        <PageRow route="MindCard" icon="sparkles-outline" title={t('more.mindCard')} />
        <PageRow
          route="Rescan"
          icon="scan-outline"
          title={t('more.mindScan')}
          description={t('more.mindScanHelp')}
        />
        <SwitchRow
          icon="text-outline"
          title={t('more.typing')}
          description={t('more.typingHelp')}
          testID="typing-mode"
          on={typingEnabled}
          onChange={(on) => send({ type: 'setTyping', on })}
        />
      </Group>
      <Group title={t('more.app')}>
        <PageRow route="Notifications" icon="notifications-outline" title={t('more.notifications')} />
        <PageRow
          route="Language"
          icon="language-outline"
          title={t('more.language')}
          description={LANGUAGE_NAMES[lang]}
        />
        <PageRow
          route="Theme"
          icon="contrast-outline"
          title={t('more.theme')}
          description={t(`themes.${theme}`)}
        />
        <PageRow route="Backup" icon="swap-vertical-outline" title={t('more.backup')} />
        <PageRow route="Parents" icon="heart-outline" title={t('more.parents')} />
      </Group>
    </Screen>
  );
}
