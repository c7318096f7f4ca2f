import type { ReactElement, ReactNode } from 'react';

import { Button } from './Button';
import { Sheet, type SheetControlProps } from './Sheet';
import { Typography } from './Typography';

interface DecisionSheetProps extends SheetControlProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** Shown under the message, such as the failure of the last attempt. */
  children?: ReactNode;
}

export function DecisionSheet({
  message,
  confirmLabel,
  cancelLabel = '取消',
  onConfirm,
  isDestructive = false,
  isLoading,
  children,
  ...sheetProps
}: DecisionSheetProps): ReactElement {
  const footer = (
    <>
      <Button label={cancelLabel} variant="secondary" onPress={sheetProps.onClose} flex={1} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isLoading}
        onPress={onConfirm}
        flex={1}
      />
    </>
  );
  return (
    <Sheet {...sheetProps} footer={footer}>
      <Typography color="secondary">{message}</Typography>
      {children}
    </Sheet>
  );
}
