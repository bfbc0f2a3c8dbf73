import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { Button } from '@/components/button/Button';
import { Dialog } from '@/components/feedback/Dialog';
import { SpokenView } from '@/components/text/SpokenView';
import { Text } from '@/components/text/Text';
import type { Backup } from '@/features/backup/format';
import type { CardState } from '@/features/course';
import { useTranslation } from '@/i18n/useTranslation';
import { answerCountAtom, cardsAtom, onboardedAtom } from '@/state/courseViews';
import { startupAtom } from '@/state/startup';

import { useStyles } from './backup.styles';

function Holdings(props: { title: string; cards: CardState[]; answers: number; testID: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const mastered = props.cards.filter(({ stage }) => stage === 'mastered');
  return (
    <SpokenView style={styles.holdings} testID={props.testID}>
      <Text variant="row">{props.title}</Text>
      <Text>{t('backup.confirm.flags', { value: props.cards.length })}</Text>
      <Text>{t('backup.confirm.mastered', { value: mastered.length })}</Text>
      <Text>{t('backup.confirm.answers', { value: props.answers })}</Text>
    </SpokenView>
  );
}

interface ImportQuestionProps {
  backup: Backup;
  onConfirm: () => void;
  onDismiss: () => void;
}

/** Shows what the backup holds beside what it would replace, and asks. */
export function ImportQuestion({ backup, onConfirm, onDismiss }: ImportQuestionProps): ReactNode {
  const { t, language } = useTranslation();
  const cards = useAtomValue(cardsAtom);
  const answerCount = useAtomValue(answerCountAtom);
  const onboarded = useAtomValue(onboardedAtom);
  const unreadable = useAtomValue(startupAtom).status === 'failed';
  const effect = unreadable ? 'setAside' : onboarded ? 'replace' : 'fresh';
  const date = new Intl.DateTimeFormat(language, { year: 'numeric', month: 'long', day: 'numeric' });
  return (
    <Dialog
      title={t('backup.confirm.title')}
      message={t(`backup.confirm.${effect}`)}
      testID="import-question"
      onDismiss={onDismiss}
    >
      <Holdings
        title={t('backup.confirm.inBackup', { date: date.format(new Date(backup.exportedAt)) })}
        cards={Object.values(backup.course.cards)}
        answers={backup.course.tallies.answers}
        testID="in-backup"
      />
      {effect === 'replace' && (
        <Holdings
          title={t('backup.confirm.onDevice')}
          cards={Object.values(cards)}
          answers={answerCount}
          testID="on-device"
        />
      )}
      <Button tone="plain" label={t('common.cancel')} testID="cancel-import" onPress={onDismiss} />
      <Button
        destructive={effect !== 'fresh'}
        tone={effect === 'replace' ? 'coral' : 'mint'}
        label={t('backup.confirm.yes')}
        testID="confirm-import"
        onPress={onConfirm}
      />
    </Dialog>
  );
}
