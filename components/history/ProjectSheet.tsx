import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import { findProjectErrors, isProjectValid, type ProjectDetails } from '../../lib/history/project';
import { Button } from '../ui/Button';
import { playErrorHaptic } from '../ui/haptics';
import { Overlay } from '../ui/Overlay';
import { Sheet } from '../ui/Sheet';
import { TextField, type TextFieldProps } from '../ui/TextField';
import { useExclusiveTask } from '../ui/useExclusiveTask';
import { SaveFailureNotice } from './SaveFailureNotice';

interface Props {
  title: string;
  submitLabel: string;
  initialDetails?: ProjectDetails;
  /** Resolves to whether the project was stored. */
  onSubmit: (details: ProjectDetails) => Promise<boolean>;
  onClose: () => void;
}

const EMPTY_DETAILS: ProjectDetails = { name: '', address: '', client: '' };

function ProjectForm({
  title,
  submitLabel,
  initialDetails = EMPTY_DETAILS,
  onSubmit,
  onClose,
}: Props): ReactElement {
  const [details, setDetails] = useState(initialDetails);
  const [status, setStatus] = useState<'editing' | 'invalid' | 'failed'>('editing');
  const { isRunning, runTask } = useExclusiveTask();
  const addressInput = useRef<TextInput>(null);
  const clientInput = useRef<TextInput>(null);
  const errors = findProjectErrors(details);

  async function submitDetails(): Promise<void> {
    const isValid = isProjectValid(details);
    if (isValid && (await onSubmit(details))) return onClose();
    playErrorHaptic();
    setStatus(isValid ? 'failed' : 'invalid');
  }

  const getFieldProps = (name: keyof ProjectDetails): Omit<TextFieldProps, 'label'> => ({
    value: details[name],
    error: details[name] !== '' || status === 'invalid' ? errors[name] : undefined,
    autoCapitalize: 'words',
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onChangeText: (text) => setDetails((current) => ({ ...current, [name]: text })),
  });

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          {status === 'failed' && <SaveFailureNotice />}
          <Button
            label={submitLabel}
            isBusy={isRunning}
            isGuarded
            onPress={() => runTask(submitDetails)}
          />
        </>
      }
    >
      <TextField
        label="Project name"
        {...getFieldProps('name')}
        onSubmitEditing={() => addressInput.current?.focus()}
      />
      <TextField
        ref={addressInput}
        label="Address"
        {...getFieldProps('address')}
        onSubmitEditing={() => clientInput.current?.focus()}
      />
      <TextField
        ref={clientInput}
        label="Client"
        helperText="These appear on the PDF. Any one of them is enough."
        {...getFieldProps('client')}
        returnKeyType="done"
        onSubmitEditing={() => runTask(submitDetails)}
      />
    </Sheet>
  );
}

export function ProjectSheet(props: Props): ReactElement {
  return (
    <Overlay>
      <ProjectForm {...props} />
    </Overlay>
  );
}
