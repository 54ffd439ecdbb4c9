import type { ReactElement } from 'react';

import { Button, TextButton } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface Props {
  title: string;
  onConfirm: () => void;
  onClose: () => void;
}

export function DeleteSheet({ title, onConfirm, onClose }: Props): ReactElement {
  return (
    <Sheet
      title="Delete this calculation?"
      onClose={onClose}
      footer={
        <>
          <Button label="Delete" variant="danger" onPress={onConfirm} />
          <TextButton label="Cancel" onPress={onClose} />
        </>
      }
    >
      <Text color="textSecondary">“{title}” will be removed from this phone.</Text>
    </Sheet>
  );
}
