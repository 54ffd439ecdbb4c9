import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import {
  countCharacters,
  findLengthError,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
} from '../../lib/form/limits';
import type { SaveOutcome } from '../../lib/history/historyStore';
import { FREE_HISTORY_LIMIT } from '../../lib/storage/calculationRepository';
import type { CalculationDetails } from '../../lib/storage/calculationSchema';
import { useEntitlement } from '../../providers/EntitlementProvider';
import { useShowToast } from '../../providers/ToastProvider';
import { useOpenUpgrade } from '../../providers/UpgradeProvider';
import { Button } from '../ui/Button';
import { playErrorHaptic, playSuccessHaptic } from '../ui/haptics';
import { StatusNotice } from '../ui/NoticeCard';
import { Sheet } from '../ui/Sheet';
import { Caption } from '../ui/Text';
import { TextField } from '../ui/TextField';

interface Props {
  title: string;
  namePlaceholder: string;
  initialDetails: CalculationDetails;
  onSave: (details: CalculationDetails, maxCount: number | null) => Promise<SaveOutcome>;
  /** Receives what was typed, saved or not, so that reopening the sheet can bring it back. */
  onClose: (details: CalculationDetails) => void;
}

/** The name and notes of a calculation, for Save and Edit. */
export function DetailsSheet({
  title,
  namePlaceholder,
  initialDetails,
  onSave,
  onClose,
}: Props): ReactElement {
  const { isPro } = useEntitlement();
  const openUpgrade = useOpenUpgrade();
  const [name, setName] = useState(initialDetails.name ?? '');
  const [notes, setNotes] = useState(initialDetails.notes ?? '');
  const [status, setStatus] = useState<'editing' | 'saving' | 'failed'>('editing');
  const showToast = useShowToast();
  const notesInput = useRef<TextInput>(null);

  const nameError = findLengthError(name, MAX_NAME_LENGTH);
  const notesError = findLengthError(notes, MAX_NOTES_LENGTH);
  const details = { name: name.trim() || null, notes: notes.trim() || null };

  async function saveDetails(maxCount: number | null): Promise<void> {
    setStatus('saving');
    const outcome = await onSave(details, maxCount);
    switch (outcome) {
      case 'saved':
        playSuccessHaptic();
        return onClose(details);
      case 'limit-reached':
        openUpgrade({
          reason: `You have used all ${FREE_HISTORY_LIMIT} free saves.`,
          onUnlock: () => saveDetails(null),
        });
        return setStatus('editing');
      case 'failed':
        playErrorHaptic();
        // The input's ref is null if the sheet was closed during the write.
        if (!notesInput.current) showToast('Could not save');
        return setStatus('failed');
    }
  }

  return (
    <Sheet
      title={title}
      onClose={() => onClose(details)}
      footer={
        <>
          {status === 'failed' && (
            <StatusNotice
              tone="danger"
              title="Could not save"
              body="Check the free space on this phone, then try again."
            />
          )}
          <Button
            label="Save"
            isBusy={status === 'saving'}
            isDisabled={nameError !== undefined || notesError !== undefined}
            onPress={() => saveDetails(isPro ? null : FREE_HISTORY_LIMIT)}
          />
        </>
      }
    >
      <TextField
        label="Name"
        labelAccessory={
          <Caption>
            Optional · {countCharacters(name)} of {MAX_NAME_LENGTH}
          </Caption>
        }
        placeholder={namePlaceholder}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => notesInput.current?.focus()}
        value={name}
        onChangeText={setName}
        error={nameError}
      />
      <TextField
        ref={notesInput}
        label="Notes"
        labelAccessory={
          <Caption>
            Optional · {countCharacters(notes)} of {MAX_NOTES_LENGTH}
          </Caption>
        }
        multiline
        value={notes}
        onChangeText={setNotes}
        error={notesError}
      />
    </Sheet>
  );
}
