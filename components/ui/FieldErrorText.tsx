import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../lib/theme/metrics';
import { Announcement } from './Announcement';
import { Icon } from './Icon';
import { layout } from './layout';
import { Text } from './Text';

export function FieldErrorText({ message }: { message: string | undefined }): ReactElement | null {
  if (message === undefined) return null;
  return (
    <Announcement message={message}>
      <View style={styles.row}>
        <Icon name="circle-alert" color="danger" size={17} />
        <Text variant="caption" color="danger" style={layout.fill}>
          {message}
        </Text>
      </View>
    </Announcement>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
});
