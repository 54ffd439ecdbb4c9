import { useRef, useState, type ReactElement } from 'react';
import { View, type TextInput } from 'react-native';

import {
  countCharacters,
  findLengthError,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
} from '../../lib/calculation/limits';
import { FREE_HISTORY_LIMIT, type SaveOutcome } from '../../lib/history/calculations';
import type { TypedDetails } from '../../lib/history/details';
import { getProjectTitle, type Project } from '../../lib/history/project';
import { RADII, SPACING } from '../../lib/theme/metrics';
import { useEntitlement } from '../../providers/EntitlementProvider';
import { useShowToast } from '../../providers/ToastProvider';
import { useOpenUpgrade } from '../../providers/UpgradeProvider';
import { Button } from '../ui/Button';
import { createStyleHook } from '../ui/createStyleHook';
import { playErrorHaptic, playSuccessHaptic } from '../ui/haptics';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Overlay } from '../ui/Overlay';
import { Sheet } from '../ui/Sheet';
import { Caption, Label, Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { Touchable } from '../ui/Touchable';
import { useExclusiveTask } from '../ui/useExclusiveTask';
import { ProjectPicker } from './ProjectPicker';
import { SaveFailureNotice } from './SaveFailureNotice';

export interface SaveAction {
  label: string;
  /** `maxCount` is the limit on new records, or null for none. */
  save: (details: TypedDetails, maxCount: number | null) => Promise<SaveOutcome>;
}

export interface DetailsSheetProps {
  title: string;
  caption?: string;
  namePlaceholder: string;
  initialDetails: TypedDetails;
  /** Shown until the user selects another. */
  currentProject: Project | null;
  /** The first is the primary button. */
  actions: SaveAction[];
  /** `unsavedDetails` is null after a successful save. */
  onClose: (unsavedDetails: TypedDetails | null) => void;
}

function ProjectField({
  project,
  onSelect,
}: {
  project: Project | null;
  onSelect: (project: Project | null) => void;
}): ReactElement {
  const styles = useStyles();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const title = project ? getProjectTitle(project) : 'No project';
  return (
    <View style={layout.tightStack}>
      <Label aria-hidden>Project</Label>
      <Touchable
        label={`Project, ${title}`}
        isGuarded
        onPress={() => setIsPickerOpen(true)}
        style={[layout.row, styles.projectField]}
      >
        <Icon name="folder" color={project ? 'primary' : 'textSecondary'} />
        <Text color={project ? 'text' : 'textSecondary'} style={layout.fill}>
          {title}
        </Text>
        <Icon name="chevron-down" />
      </Touchable>
      {isPickerOpen && (
        <ProjectPicker
          title="Project"
          selectedId={project?.id ?? null}
          onSelect={onSelect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

function DetailsForm({
  title,
  caption,
  namePlaceholder,
  initialDetails,
  currentProject,
  actions,
  onClose,
}: DetailsSheetProps): ReactElement {
  const styles = useStyles();
  const { isPro } = useEntitlement();
  const openUpgrade = useOpenUpgrade();
  const showToast = useShowToast();
  const { isRunning, runTask } = useExclusiveTask();
  const [details, setDetails] = useState(initialDetails);
  const [attempt, setAttempt] = useState<{ label: string; hasFailed: boolean } | null>(null);
  const notesInput = useRef<TextInput>(null);

  const { name, notes, selectedProject = currentProject } = details;
  const nameError = findLengthError(name, MAX_NAME_LENGTH);
  const notesError = findLengthError(notes, MAX_NOTES_LENGTH);
  const isInvalid = nameError !== undefined || notesError !== undefined;
  const editDetails = (changes: Partial<TypedDetails>): void =>
    setDetails((current) => ({ ...current, ...changes }));

  async function saveDetails(action: SaveAction, maxCount: number | null): Promise<void> {
    setAttempt({ label: action.label, hasFailed: false });
    switch (await action.save(details, maxCount)) {
      case 'saved':
        playSuccessHaptic();
        return onClose(null);
      case 'limit-reached':
        return openUpgrade({
          isSaveLimit: true,
          onUnlock: () => runTask(() => saveDetails(action, null)),
        });
      case 'failed':
        playErrorHaptic();
        // The input's ref is null if the sheet was closed during the write.
        if (!notesInput.current) showToast('Could not save');
        return setAttempt({ label: action.label, hasFailed: true });
    }
  }

  return (
    <Sheet
      title={title}
      onClose={() => onClose(details)}
      footer={
        <>
          {attempt?.hasFailed && <SaveFailureNotice />}
          <View style={styles.buttons}>
            {actions.map((action, index) => (
              <Button
                key={action.label}
                label={action.label}
                variant={index > 0 && !isInvalid ? 'secondary' : undefined}
                isBusy={isRunning && attempt?.label === action.label}
                isDisabled={isInvalid}
                isGuarded
                style={styles.button}
                onPress={() =>
                  runTask(() => saveDetails(action, isPro ? null : FREE_HISTORY_LIMIT))
                }
              />
            ))}
          </View>
        </>
      }
    >
      {caption !== undefined && (
        <Text variant="detail" color="textSecondary">
          {caption}
        </Text>
      )}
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
        onChangeText={(text) => editDetails({ name: text })}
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
        onChangeText={(text) => editDetails({ notes: text })}
        error={notesError}
      />
      <ProjectField
        project={selectedProject}
        onSelect={(project) => editDetails({ selectedProject: project })}
      />
    </Sheet>
  );
}

/** The name, notes and project of a calculation, for Save and Edit. */
export function DetailsSheet(props: DetailsSheetProps): ReactElement {
  return (
    <Overlay>
      <DetailsForm {...props} />
    </Overlay>
  );
}

const useStyles = createStyleHook((colors) => ({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
  projectField: {
    minHeight: 50,
    paddingHorizontal: SPACING.md + 2,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: colors.field,
  },
}));
