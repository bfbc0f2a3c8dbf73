import type { ReactNode } from 'react';

import { Button } from '@/components/button/Button';
import { Dialog } from './Dialog';

import { Detail } from './Detail';

interface FailureDialogProps {
  title: string;
  message: string;
  detail?: string;
  /** The label of its one button. */
  action: string;
  testID: string;
  onAction: () => void;
}

export function FailureDialog({ detail, action, onAction, ...dialog }: FailureDialogProps): ReactNode {
  return (
    <Dialog {...dialog} onDismiss={onAction}>
      <Button label={action} testID="failure-action" onPress={onAction} />
      <Detail text={detail} />
    </Dialog>
  );
}
