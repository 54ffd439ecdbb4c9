import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '../../lib/theme/metrics';
import { IconButton } from '../ui/Button';
import { createStyleHook } from '../ui/createStyleHook';
import { Icon } from '../ui/Icon';
import { layout, useIsNarrow } from '../ui/layout';
import { Input } from '../ui/TextField';

export function SearchField({
  query,
  onChange,
}: {
  query: string;
  onChange: (query: string) => void;
}): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  return (
    <View style={[layout.row, styles.frame]}>
      <Icon name="search" color="textSecondary" />
      <Input
        label="Search history"
        placeholder={isNarrow ? 'Search history' : 'Search names, projects and notes'}
        returnKeyType="search"
        autoCorrect={false}
        autoCapitalize="none"
        value={query}
        onChangeText={onChange}
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          label="Clear search"
          icon="x"
          color="textSecondary"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: {
    marginHorizontal: SPACING.lg,
    marginVertical: SPACING.xs,
    paddingLeft: SPACING.lg,
    borderRadius: RADII.control,
    backgroundColor: colors.surface,
  },
  input: { flex: 1, minHeight: 46 },
}));
