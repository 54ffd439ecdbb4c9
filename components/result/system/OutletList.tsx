import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { ConnectionReport, Report } from '../../../lib/report/model';
import { RADII, SPACING } from '../../../lib/theme/metrics';
import { createMeasure, formatMeasure, type DisplayFormat } from '../../../lib/units/amount';
import { formatPhrase } from '../../../lib/units/phrase';
import { useTheme } from '../../../providers/ThemeProvider';
import { TextButton } from '../../ui/Button';
import { ListCard } from '../../ui/Card';
import { createStyleHook } from '../../ui/createStyleHook';
import { playSelectionHaptic } from '../../ui/haptics';
import { layout, useIsNarrow, useIsSingleColumn } from '../../ui/layout';
import { MeasureText } from '../../ui/MeasureText';
import { Overlay } from '../../ui/Overlay';
import { Sheet } from '../../ui/Sheet';
import { StatusIcon } from '../../ui/StatusBadge';
import { Caption, Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { usePaging } from '../usePaging';

/** Few enough that the profile above the list is still on screen when a row is pressed. */
const CARD_ROW_COUNT = 5;
const INITIAL_SHEET_ROW_COUNT = 40;

interface ListProps {
  format: DisplayFormat;
  selectedId: string | undefined;
  /** The pressure at the full width of a bar. */
  scaleMaxPsi: number;
  onSelect: (connectionId: string) => void;
}

interface RowProps extends ListProps {
  connection: ConnectionReport;
}

function PressureBar({ connection, scaleMaxPsi }: RowProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { flowing, required, tone, isHot } = connection;
  const formatWidth = (psi: number): `${number}%` => `${(Math.max(psi, 0) / scaleMaxPsi) * 100}%`;
  const sideColor = isHot ? colors.accent : colors.primary;
  return (
    <View style={styles.track}>
      <View
        style={[
          styles.fill,
          {
            width: formatWidth(flowing?.value ?? 0),
            backgroundColor: tone === 'danger' ? colors.danger : sideColor,
          },
        ]}
      />
      {required && <View style={[styles.tick, { start: formatWidth(required.value) }]} />}
    </View>
  );
}

function OutletRow(props: RowProps): ReactElement {
  const { connection, format, selectedId, onSelect } = props;
  const { id, name, sideLabel, count, flowing, marginText, tone } = connection;
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const isStacked = useIsSingleColumn();
  const pressure = flowing && createMeasure(flowing, format);
  const margin = formatPhrase(marginText, format);
  const isSelected = id === selectedId;
  const countLabel = count > 1 && `×${count}`;
  const qualifiers = [sideLabel, countLabel].filter(Boolean).join(' ');

  return (
    <Touchable
      label={[name, sideLabel, countLabel, margin, pressure && formatMeasure(pressure)]
        .filter(Boolean)
        .join(', ')}
      accessibilityHint="Shows the pressure along the way to it"
      aria-current={isSelected}
      isGuarded
      onPress={() => {
        playSelectionHaptic();
        onSelect(id);
      }}
      style={[styles.row, !isStacked && layout.row, isSelected && styles.selected]}
    >
      <View style={!isStacked && layout.fill}>
        <Text variant="bodyStrong">
          {name}
          {qualifiers !== '' && <Caption>{` ${qualifiers}`}</Caption>}
        </Text>
        <View style={styles.margin}>
          <StatusIcon tone={tone} size={13} />
          <Caption color={tone === 'danger' ? tone : 'textSecondary'} style={layout.shrink}>
            {margin}
          </Caption>
        </View>
      </View>
      {pressure && (
        <>
          {!isNarrow && <PressureBar {...props} />}
          <View style={styles.pressure}>
            <MeasureText
              measure={{ ...pressure, secondary: null }}
              color={tone === 'danger' ? tone : 'text'}
              align={isStacked ? 'left' : 'right'}
            />
          </View>
        </>
      )}
    </Touchable>
  );
}

function OutletSheet({
  connections,
  onClose,
  ...props
}: ListProps & { connections: ConnectionReport[]; onClose: () => void }): ReactElement {
  const styles = useStyles();
  const { visibleItems, moreButton } = usePaging(connections, INITIAL_SHEET_ROW_COUNT, 'outlets');
  return (
    <Sheet title="Outlets, weakest first" onClose={onClose}>
      <View style={styles.sheetList}>
        {visibleItems.map((connection) => (
          <OutletRow key={connection.id} {...props} connection={connection} />
        ))}
        {moreButton}
      </View>
    </Sheet>
  );
}

/** The connections with the lowest margins and the selected one. A sheet lists them all. */
export function OutletList({
  report: { connections, connectionSummary },
  ...props
}: Omit<ListProps, 'scaleMaxPsi'> & { report: Report }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { format, selectedId, onSelect } = props;
  const scaleMaxPsi = connections.reduce(
    (maxPsi, { flowing, required }) => Math.max(maxPsi, flowing?.value ?? 0, required?.value ?? 0),
    1,
  );
  const isTruncated = connections.length > CARD_ROW_COUNT + 1;
  const cardConnections = connections.filter(
    ({ id }, index) => !isTruncated || index < CARD_ROW_COUNT || id === selectedId,
  );

  return (
    <>
      <ListCard
        title="Outlets"
        caption={connectionSummary === null ? undefined : formatPhrase(connectionSummary, format)}
      >
        {cardConnections.map((connection) => (
          <OutletRow
            key={connection.id}
            {...props}
            scaleMaxPsi={scaleMaxPsi}
            connection={connection}
          />
        ))}
        {isTruncated && (
          <TextButton label="Show all outlets" isGuarded onPress={() => setIsSheetOpen(true)} />
        )}
      </ListCard>
      {isSheetOpen && (
        <Overlay>
          <OutletSheet
            {...props}
            connections={connections}
            scaleMaxPsi={scaleMaxPsi}
            onSelect={(connectionId) => {
              onSelect(connectionId);
              setIsSheetOpen(false);
            }}
            onClose={() => setIsSheetOpen(false)}
          />
        </Overlay>
      )}
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  selected: { backgroundColor: colors.primarySurface },
  margin: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  pressure: { minWidth: 84 },
  track: {
    width: '22%',
    height: 8,
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.border,
  },
  fill: { height: 8, borderRadius: RADII.pill },
  tick: { position: 'absolute', width: 2, height: 16, backgroundColor: colors.text },
  sheetList: { marginHorizontal: -SPACING.xl },
}));
