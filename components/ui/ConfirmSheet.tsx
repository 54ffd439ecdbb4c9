import type { PropsWithChildren, ReactElement } from 'react';

import { Button, TextButton } from './Button';
import { Overlay } from './Overlay';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  title: string;
  body: string;
  confirmLabel: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  /** Does not close the sheet, so that a failure can be shown in `children`. */
  onConfirm: () => void;
  /** A second way to proceed, under the confirm button. */
  alternative?: { label: string; onPress: () => void };
  cancelLabel?: string;
  onClose: () => void;
}

export function ConfirmSheet({
  title,
  body,
  confirmLabel,
  isDestructive,
  isBusy,
  onConfirm,
  alternative,
  cancelLabel = 'Cancel',
  onClose,
  children,
}: Props): ReactElement {
  const footer = (
    <>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isBusy={isBusy}
        isGuarded
        onPress={onConfirm}
      />
      {alternative && <Button {...alternative} variant="secondary" isDisabled={isBusy} isGuarded />}
      <TextButton label={cancelLabel} onPress={onClose} />
    </>
  );
  return (
    <Overlay>
      <Sheet title={title} onClose={onClose} footer={footer}>
        <Text color="textSecondary">{body}</Text>
        {children}
      </Sheet>
    </Overlay>
  );
}
