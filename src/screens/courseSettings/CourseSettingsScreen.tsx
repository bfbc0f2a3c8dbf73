import { useAtomValue } from 'jotai';
import { type ReactNode, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Button } from '@/components/button/Button';
import { Dialog } from '@/components/feedback/Dialog';
import { PageBar } from '@/components/layout/PageBar';
import { Screen } from '@/components/layout/Screen';
import { Group } from '@/components/settings/Group';
import { SwitchRow } from '@/components/settings/rows';
import { PARAM_RANGES, type ParamName } from '@/features/course';
import { useTranslation } from '@/i18n/useTranslation';
import { send } from '@/state/course';
import { paramsAtom } from '@/state/courseViews';
import { resetProgress } from '@/state/startup';

import { ParamSlider } from './ParamSlider';

function ResetProgress(): ReactNode {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const dismiss = (): void => setAsking(false);
  const reset = (): void => {
    dismiss();
    void resetProgress();
  };
  return (
    <>
      <Button
        tone="coral"
        label={t('course.reset')}
        testID="reset-progress"
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Dialog title={t('course.resetTitle')} message={t('course.resetMessage')} onDismiss={dismiss}>
          <Button tone="plain" label={t('common.cancel')} testID="cancel-reset" onPress={dismiss} />
          <Button
            destructive
            tone="coral"
            label={t('course.resetConfirm')}
            testID="confirm-reset"
            onPress={reset}
          />
        </Dialog>
      )}
    </>
  );
}

export function CourseSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useAtomValue(paramsAtom);
  return (
    <GestureHandlerRootView>
      <Screen bar={<PageBar title={t('more.courseSettings')} />}>
        <Group>
          <SwitchRow
            title={t('course.autoAdjust')}
            description={t('course.autoAdjustHelp')}
            testID="auto-adjust"
            on={params.autoAdjust}
            onChange={(on) => send({ type: 'setAutoAdjust', on })}
          />
        </Group>
        <Group title={t('course.numbers')}>
          {(Object.keys(PARAM_RANGES) as ParamName[]).map((param) => (
            <ParamSlider key={param} param={param} stored={params[param]} />
          ))}
        </Group>
        <ResetProgress />
      </Screen>
    </GestureHandlerRootView>
  );
}
