import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getProjectTitle, listProjectSubtitles, type Project } from '../../lib/history/project';
import { readProjects } from '../../lib/history/projects';
import { RADII, SPACING } from '../../lib/theme/metrics';
import { useHistory } from '../../providers/HistoryProvider';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { IconTile, ListRow } from '../ui/ListRow';
import { StatusNotice } from '../ui/NoticeCard';
import { Overlay } from '../ui/Overlay';
import { Sheet } from '../ui/Sheet';
import { NewProjectSheet } from './NewProjectSheet';

interface Props {
  title: string;
  /** Null is "No project". Undefined selects no row. */
  selectedId?: string | null;
  onSelect: (project: Project | null) => void;
  onClose: () => void;
}

/** One tap selects and closes. A project created here is selected at once. */
export function ProjectPicker({
  title,
  selectedId,
  onSelect,
  onClose,
}: Props): ReactElement | null {
  const { store } = useHistory();
  const [projects, setProjects] = useState<Project[] | 'failed' | null>(null);
  const [isCreating, setIsCreating] = useState(false);

  useEffect(() => {
    readProjects(store).then(setProjects, () => setProjects('failed'));
  }, [store]);

  if (isCreating) return <NewProjectSheet onCreate={onSelect} onClose={onClose} />;
  if (projects === null) return null;

  function renderOption(project: Project | null): ReactElement {
    const isSelected = (project?.id ?? null) === selectedId;
    return (
      <ListRow
        key={project?.id}
        role="radio"
        aria-checked={isSelected}
        title={project ? getProjectTitle(project) : 'No project'}
        subtitle={(project && listProjectSubtitles(project).join(' · ')) || undefined}
        leading={<IconTile name={project ? 'folder' : 'folder-x'} />}
        trailing={isSelected && <Icon name="check" />}
        isGuarded
        style={styles.row}
        onPress={() => {
          onSelect(project);
          onClose();
        }}
      />
    );
  }

  return (
    <Overlay>
      <Sheet
        title={title}
        onClose={onClose}
        footer={
          <Button
            label="New project"
            icon="folder-plus"
            variant="secondary"
            isGuarded
            onPress={() => setIsCreating(true)}
          />
        }
      >
        {projects === 'failed' ? (
          <StatusNotice
            tone="danger"
            title="Could not load your projects"
            body="Nothing was deleted. Close this and try again."
          />
        ) : (
          <View role="radiogroup" aria-label={title} style={styles.list}>
            {renderOption(null)}
            {projects.map(renderOption)}
          </View>
        )}
      </Sheet>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -SPACING.md },
  row: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm, borderRadius: RADII.control },
});
