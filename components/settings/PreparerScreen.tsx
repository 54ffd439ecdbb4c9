import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import type { TextInputProps } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { findLengthError, MAX_NAME_LENGTH } from '../../lib/calculation/limits';
import type { Preparer } from '../../lib/export/preparer';
import { useSettings } from '../../providers/SettingsProvider';
import { useAppNavigation, useCloseScreen } from '../navigation/routes';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { StatusNotice } from '../ui/NoticeCard';
import { Screen } from '../ui/Screen';
import { Caption } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { useExclusiveTask } from '../ui/useExclusiveTask';

const MOVE_TO_NEXT_FIELD: TextInputProps = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

const FIELDS: { key: keyof Preparer; label: string; inputProps: TextInputProps }[] = [
  {
    key: 'name',
    label: 'Name',
    inputProps: { ...MOVE_TO_NEXT_FIELD, autoComplete: 'name', autoCapitalize: 'words' },
  },
  {
    key: 'company',
    label: 'Company',
    inputProps: { ...MOVE_TO_NEXT_FIELD, autoCapitalize: 'words' },
  },
  {
    key: 'licenseNumber',
    label: 'License number',
    inputProps: { returnKeyType: 'done', autoCapitalize: 'characters' },
  },
];

function findFieldError(text: string): string | undefined {
  return findLengthError(text, MAX_NAME_LENGTH);
}

/** Stores each keystroke. The screen cannot be left while it holds text that is not stored. */
function PreparerForm(): ReactElement {
  const navigation = useAppNavigation();
  const closeScreen = useCloseScreen();
  const { settings, updateSettings } = useSettings();
  const [preparer, setPreparer] = useState(settings.preparedBy);
  const [hasFailed, setHasFailed] = useState(false);
  const isChanged = FIELDS.some(({ key }) => preparer[key] !== settings.preparedBy[key]);

  /** A field with an error keeps its stored text. Resolves to true if every field was stored. */
  async function storePreparer(typed: Preparer): Promise<boolean> {
    const invalidKeys = FIELDS.map(({ key }) => key).filter((key) => findFieldError(typed[key]));
    const preparedBy = { ...typed };
    for (const key of invalidKeys) preparedBy[key] = settings.preparedBy[key];
    const isStored = await updateSettings({ preparedBy });
    setHasFailed(!isStored);
    return isStored && invalidKeys.length === 0;
  }

  function changeField(key: keyof Preparer, text: string): void {
    const typed = { ...preparer, [key]: text };
    setPreparer(typed);
    void storePreparer(typed);
  }

  usePreventRemove(isChanged, async ({ data }) => {
    if (!(await storePreparer(preparer))) setHasFailed(true);
    // A second tap on Done may have closed the screen during the write.
    else if (navigation.isFocused()) navigation.dispatch(data.action);
  });

  return (
    <Screen footer={<Button label="Done" onPress={closeScreen} />}>
      <Card>
        {FIELDS.map(({ key, label, inputProps }) => (
          <TextField
            key={key}
            {...inputProps}
            label={label}
            autoCorrect={false}
            value={preparer[key]}
            onChangeText={(text) => changeField(key, text)}
            error={findFieldError(preparer[key])}
          />
        ))}
        <Caption>All optional. They are printed on PDF reports and included in backups.</Caption>
      </Card>
      {hasFailed && isChanged && (
        <StatusNotice
          tone="danger"
          title="Could not save"
          action={{ label: 'Discard changes', onPress: () => setPreparer(settings.preparedBy) }}
        />
      )}
    </Screen>
  );
}

/** After a failed read the form is withheld, since it would show defaults in place of stored text. */
export function PreparerScreen(): ReactElement {
  const { hasReadFailure, reloadSettings } = useSettings();
  const { isRunning, runTask } = useExclusiveTask();
  useEffect(() => void reloadSettings(), [reloadSettings]);

  if (!hasReadFailure) return <PreparerForm />;
  return (
    <Screen isScrollable={false}>
      <EmptyState
        icon="circle-alert"
        title="Could not read your details"
        body="Nothing was changed or deleted. If this keeps happening, reopen Truebore."
      >
        <Button label="Try again" isBusy={isRunning} onPress={() => runTask(reloadSettings)} />
      </EmptyState>
    </Screen>
  );
}
