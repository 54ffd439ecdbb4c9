import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getProjectTitle, type Project } from '../../lib/history/project';
import { IconButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { layout } from '../ui/layout';
import { MenuButton, type MenuItem } from '../ui/Menu';
import { Text } from '../ui/Text';
import { TitleRow } from './TitleRow';

interface Props {
  project: Project;
  caption: string;
  menuItems: MenuItem[];
  onEdit: () => void;
}

export function ProjectCard({ project, caption, menuItems, onEdit }: Props): ReactElement {
  const title = getProjectTitle(project);
  const lines: { icon: IconName; text: string }[] = [
    { icon: 'map-pin', text: project.address },
    { icon: 'user-round', text: project.client },
  ];
  return (
    <Card isCompact>
      <TitleRow title={title} caption={caption}>
        <IconButton label="Edit project" icon="pencil" isGuarded onPress={onEdit} />
        <MenuButton label="Project actions" title="Project" items={menuItems} />
      </TitleRow>
      {lines
        .filter(({ text }) => text !== '' && text !== title)
        .map(({ icon, text }) => (
          <View key={icon} style={layout.row}>
            <Icon name={icon} size={16} color="textSecondary" />
            <Text selectable style={layout.shrink}>
              {text}
            </Text>
          </View>
        ))}
    </Card>
  );
}
