import { useState, type ReactElement } from 'react';
import { v7 as createUuid } from 'uuid';

import type { Project } from '../../lib/history/project';
import { addProject } from '../../lib/history/projects';
import { useHistory } from '../../providers/HistoryProvider';
import { ProjectSheet } from './ProjectSheet';

interface Props {
  onCreate?: (project: Project) => void;
  onClose: () => void;
}

export function NewProjectSheet({ onCreate, onClose }: Props): ReactElement {
  const { store } = useHistory();
  // One id for every attempt, so that a retry after a timeout cannot create a second project.
  const [id] = useState(() => createUuid());
  return (
    <ProjectSheet
      title="New project"
      submitLabel="Create project"
      onClose={onClose}
      onSubmit={async (details) => {
        const project = await addProject(store, id, details, new Date());
        if (project) onCreate?.(project);
        return project !== null;
      }}
    />
  );
}
