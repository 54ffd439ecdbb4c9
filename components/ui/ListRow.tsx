import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../../lib/theme/colors';
import { RADII, SPACING } from '../../lib/theme/metrics';
import { attachUnits } from '../../lib/units/formatNumber';
import { createStyleHook } from './createStyleHook';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ContentProps {
  title: string;
  subtitle?: string;
  subtitleColor?: ColorName;
  /** Marks a row whose screen holds an error. */
  hasError?: boolean;
  titleColor?: ColorName;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function IconTile({ name }: { name: IconName }): ReactElement {
  return (
    <View style={useStyles().tile}>
      <Icon name={name} />
    </View>
  );
}

export function RowContent({
  title,
  subtitle,
  hasError,
  titleColor,
  subtitleColor = hasError ? 'danger' : 'textSecondary',
  leading,
  trailing,
}: ContentProps): ReactElement {
  return (
    <View style={useStyles().content}>
      {leading}
      <View style={layout.fill}>
        <Text variant="bodyStrong" color={titleColor}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color={subtitleColor}>
            {attachUnits(subtitle)}
          </Text>
        )}
      </View>
      {hasError && <Icon name="circle-alert" color="danger" />}
      {trailing}
    </View>
  );
}

/** A tappable row. Its accessible name is its title and subtitle. */
export function ListRow({
  title,
  subtitle,
  hasError,
  titleColor,
  subtitleColor,
  leading,
  trailing = <Icon name="chevron-right" color="textSecondary" />,
  style,
  ...props
}: ContentProps & Partial<TouchableProps>): ReactElement {
  return (
    <Touchable
      label={subtitle === undefined ? title : `${title}, ${subtitle}`}
      accessibilityHint={hasError ? 'Has an error' : undefined}
      style={[useStyles().row, style]}
      {...props}
    >
      <RowContent
        {...{ title, subtitle, hasError, titleColor, subtitleColor, leading, trailing }}
      />
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { minHeight: 60, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  content: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  tile: {
    width: 40,
    height: 40,
    borderRadius: RADII.control,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primarySurface,
  },
}));
