import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getProjectTitle, type Project } from '../../lib/history/project';
import { SPACING } from '../../lib/theme/metrics';
import { IconButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { layout } from '../ui/layout';
import { MenuButton, type MenuItem } from '../ui/Menu';
import { Caption, Text } from '../ui/Text';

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
      <View style={styles.titleRow}>
        <View style={layout.fill}>
          <Text variant="keyFigure" role="heading">
            {title}
          </Text>
          <Caption>{caption}</Caption>
        </View>
        <IconButton label="Edit project" icon="pencil" onPress={onEdit} />
        <MenuButton label="Project actions" title="Project" items={menuItems} />
      </View>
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

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -SPACING.sm },
});
