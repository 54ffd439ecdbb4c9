import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TEMPLATES, type TemplateKind } from '../../lib/calculation/templates/templates';
import { RADII, SPACING } from '../../lib/theme/metrics';
import { createStyleHook } from '../ui/createStyleHook';
import { Icon, type IconName } from '../ui/Icon';
import { layout, useIsSingleColumn } from '../ui/layout';
import { Caption, Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const ICONS: Record<TemplateKind, IconName> = {
  house: 'house',
  apartments: 'building-2',
  well: 'waves',
  gravity: 'mountain',
};

interface Props {
  kind: TemplateKind;
  isSelected: boolean;
  onSelect: () => void;
}

export function TemplateTile({ kind, isSelected, onSelect }: Props): ReactElement {
  const styles = useStyles();
  const isSingleColumn = useIsSingleColumn();
  const { title, subtitle } = TEMPLATES[kind];
  return (
    <Touchable
      role="radio"
      label={title}
      accessibilityHint={subtitle}
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.tile, isSingleColumn && styles.wideTile, isSelected && styles.selectedTile]}
    >
      <View style={[styles.icon, isSelected && styles.selectedIcon]}>
        <Icon name={ICONS[kind]} color={isSelected ? 'onPrimary' : 'primary'} />
      </View>
      <View style={layout.shrink}>
        <Text variant="bodyStrong">{title}</Text>
        <Caption>{subtitle}</Caption>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    justifyContent: 'flex-start',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  wideTile: { flexBasis: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  selectedTile: { borderColor: colors.primary },
  icon: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    backgroundColor: colors.primarySurface,
  },
  selectedIcon: { backgroundColor: colors.primary },
}));
