import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { findProject, findProjectTitle } from '../../lib/history/historyIndex';
import type { HistorySnapshot } from '../../lib/history/historyStore';
import { getProjectTitle, type Project } from '../../lib/history/project';
import { updateProject } from '../../lib/history/projects';
import { SPACING } from '../../lib/theme/metrics';
import { formatCount } from '../../lib/units/formatNumber';
import { useHistory } from '../../providers/HistoryProvider';
import { useCloseScreen, type StackParams } from '../navigation/routes';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import type { MenuItem } from '../ui/Menu';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { DeleteProjectSheet } from './DeleteProjectSheet';
import { MoveFooter } from './MoveFooter';
import { ProjectCard } from './ProjectCard';
import { ProjectFooter } from './ProjectFooter';
import { ProjectSheet } from './ProjectSheet';
import { RecordList } from './RecordList';
import { useHistorySnapshot } from './useHistorySnapshot';
import { useSelection } from './useSelection';

interface Props {
  project: Project;
  snapshot: HistorySnapshot;
}

function ProjectView({ project, snapshot }: Props): ReactElement {
  const allEntries = snapshot.entries;
  // While older records are loading, an action on the whole project would miss some.
  const isComplete = snapshot.status === 'ready';
  const { store } = useHistory();
  const closeScreen = useCloseScreen();
  const addSelection = useSelection();
  const moveSelection = useSelection();
  const [openSheet, setOpenSheet] = useState<'edit' | 'delete' | null>(null);
  const [entries, otherEntries] = useMemo(
    () => [
      allEntries.filter(({ projectId }) => projectId === project.id),
      allEntries.filter(({ projectId }) => projectId !== project.id),
    ],
    [allEntries, project.id],
  );
  const ids = entries.map(({ id }) => id);
  const title = getProjectTitle(project);

  if (addSelection.selectedIds) {
    return (
      <Screen
        isScrollable={false}
        footer={<MoveFooter selection={addSelection} targetProject={project} />}
      >
        <RecordList
          key="add"
          entries={otherEntries}
          selection={addSelection}
          findProjectTitle={(entry) => findProjectTitle(snapshot, entry)}
          header={<Text style={styles.prompt}>Select what to add to “{title}”.</Text>}
        />
      </Screen>
    );
  }

  const menuItems: MenuItem[] = [
    {
      label: 'Add calculations',
      icon: 'folder-plus',
      isDisabled: otherEntries.length === 0,
      onPress: addSelection.startSelection,
    },
    {
      label: 'Move calculations',
      icon: 'folder-input',
      isDisabled: entries.length === 0,
      onPress: moveSelection.startSelection,
    },
    {
      label: 'Delete project',
      icon: 'trash-2',
      isDestructive: true,
      isDisabled: !isComplete,
      onPress: () => setOpenSheet('delete'),
    },
  ];

  const emptyCard = (
    <Card title="Nothing in this project yet">
      <Text color="textSecondary">Choose it under Project when you save a result.</Text>
      {otherEntries.length > 0 && (
        <Button
          label="Add from History"
          variant="secondary"
          onPress={addSelection.startSelection}
        />
      )}
    </Card>
  );

  return (
    <Screen
      isScrollable={false}
      footer={
        moveSelection.selectedIds ? (
          <MoveFooter selection={moveSelection} />
        ) : (
          isComplete && ids.length > 0 && <ProjectFooter project={project} calculationIds={ids} />
        )
      }
    >
      <RecordList
        entries={entries}
        selection={moveSelection}
        header={
          <ProjectCard
            project={project}
            caption={isComplete ? formatCount(entries.length, 'calculation') : 'Loading…'}
            menuItems={menuItems}
            onEdit={() => setOpenSheet('edit')}
          />
        }
        footer={isComplete && entries.length === 0 && emptyCard}
      />
      {openSheet === 'edit' && (
        <ProjectSheet
          title="Edit project"
          submitLabel="Save"
          initialDetails={project}
          onSubmit={(details) => updateProject(store, project.id, details, new Date())}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'delete' && (
        <DeleteProjectSheet
          project={project}
          calculationIds={ids}
          onDeleted={closeScreen}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Screen>
  );
}

export function ProjectScreen({
  route,
}: NativeStackScreenProps<StackParams, 'Project'>): ReactElement | null {
  const snapshot = useHistorySnapshot();
  const storedProject = findProject(snapshot, route.params.id);
  // The project stays displayed during the closing transition after a delete.
  const [project, setProject] = useState(storedProject);
  if (storedProject && storedProject !== project) setProject(storedProject);

  return project && <ProjectView project={project} snapshot={snapshot} />;
}

const styles = StyleSheet.create({
  prompt: { paddingHorizontal: SPACING.xs },
});
