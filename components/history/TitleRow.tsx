import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../lib/theme/metrics';
import { attachUnits } from '../../lib/units/formatNumber';
import { layout } from '../ui/layout';
import { Caption, Text } from '../ui/Text';

interface Props extends PropsWithChildren {
  title: string;
  caption: string;
}

/** The heading of a record or a project. `children` are its icon buttons. */
export function TitleRow({ title, caption, children }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <View style={layout.fill}>
        <Text variant="keyFigure" role="heading">
          {title}
        </Text>
        <Caption>{attachUnits(caption)}</Caption>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -SPACING.sm },
});
