import type { ReactElement } from 'react';

import { Button } from '../ui/Button';
import { ActionBar, type BarAction } from './ActionBar';
import { useExportActions, type UndatedSubject } from './useExportActions';
import type { PdfProject } from './useExportPdf';

interface Props {
  subject: UndatedSubject;
  project: PdfProject;
  isSaved: boolean;
  onSave: () => void;
  onCompare: () => void;
}

export function ResultFooter({
  subject,
  project,
  isSaved,
  onSave,
  onCompare,
}: Props): ReactElement {
  const exportActions = useExportActions(subject, project);
  const compareAction: BarAction = {
    label: 'Compare method',
    shortLabel: 'Compare',
    icon: 'columns-2',
    onPress: onCompare,
  };
  return (
    <ActionBar actions={[compareAction, ...exportActions]}>
      <Button
        label={isSaved ? 'Saved' : 'Save'}
        icon={isSaved ? 'check' : 'bookmark'}
        variant={isSaved ? 'success' : 'primary'}
        isDisabled={isSaved}
        isGuarded
        onPress={onSave}
      />
    </ActionBar>
  );
}
