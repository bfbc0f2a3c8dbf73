import type { ReactNode } from 'react';

import { Button } from '@/components/button/Button';

import { Detail } from './Detail';
import { Dialog } from './Dialog';

interface FailureDialogProps {
  title: string;
  message: string;
  detail?: string;
  /** The label of its one button. */
  action: string;
  testID: string;
  onAction: () => void;
  /** Shown between the message and the button. */
  children?: ReactNode;
}

export function FailureDialog({
  detail,
  action,
  onAction,
  children,
  ...dialog
}: FailureDialogProps): ReactNode {
  return (
    <Dialog {...dialog} onDismiss={onAction}>
      {children}
      <Button label={action} testID="failure-action" onPress={onAction} />
      <Detail text={detail} />
    </Dialog>
  );
}
