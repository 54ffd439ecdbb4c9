import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import type { TextInputProps } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { findLengthError, MAX_NAME_LENGTH } from '../../lib/form/limits';
import type { Preparer } from '../../lib/storage/storedValues';
import { useSettings } from '../../providers/SettingsProvider';
import { useAppNavigation, useCloseScreen } from '../navigation/routes';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { StatusNotice } from '../ui/NoticeCard';
import { Screen } from '../ui/Screen';
import { Caption } from '../ui/Text';
import { TextField } from '../ui/TextField';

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

/** Who prepares the PDF reports. Leaving the screen by any route saves it. */
export function PreparerScreen(): ReactElement {
  const navigation = useAppNavigation();
  const closeScreen = useCloseScreen();
  const { settings, updateSettings } = useSettings();
  const [preparer, setPreparer] = useState(settings.preparedBy);
  const [hasFailed, setHasFailed] = useState(false);
  const isChanged = FIELDS.some(({ key }) => preparer[key] !== settings.preparedBy[key]);
  const isValid = FIELDS.every(({ key }) => !findLengthError(preparer[key], MAX_NAME_LENGTH));

  usePreventRemove(isChanged, async ({ data }) => {
    const isSaved = isValid && (await updateSettings({ preparedBy: preparer }));
    if (isSaved) navigation.dispatch(data.action);
    else setHasFailed(true);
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
            onChangeText={(text) => setPreparer({ ...preparer, [key]: text })}
            error={findLengthError(preparer[key], MAX_NAME_LENGTH)}
          />
        ))}
        <Caption>All optional. They are printed on PDF reports and stay on this phone.</Caption>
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
