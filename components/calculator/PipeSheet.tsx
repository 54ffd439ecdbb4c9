import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { PipeDocument, SystemDocument } from '../../lib/calculation/document';
import { listHotPipeIds, listPipesInOrder } from '../../lib/calculation/tree';
import { appendSide, getPipeName, getSourceName } from '../../lib/report/names';
import { RADII, SPACING } from '../../lib/theme/metrics';
import { createStyleHook } from '../ui/createStyleHook';
import { playSelectionHaptic } from '../ui/haptics';
import { Icon, type IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Overlay } from '../ui/Overlay';
import { Sheet } from '../ui/Sheet';
import { Caption } from '../ui/Text';
import { TextField } from '../ui/TextField';

interface Props {
  title: string;
  caption?: string;
  document: SystemDocument;
  pipes: readonly PipeDocument[];
  /** The option that selects null, listed first. */
  nullOption?: { title: string; subtitle: string };
  /** Undefined selects no option. */
  selectedId: string | null | undefined;
  onSelect: (pipeId: string | null) => void;
  onClose: () => void;
}

interface PipeOption {
  id: string | null;
  icon: IconName;
  title: string;
  subtitle: string;
}

const MIN_SEARCHABLE_COUNT = 20;
/** A sheet is not virtualized, so a longer list is narrowed by search instead. */
const MAX_SHOWN_COUNT = 40;

function listOptions({ document, pipes, nullOption }: Props): PipeOption[] {
  const hotIds = listHotPipeIds(document);
  const namesById = new Map<string | null, string>([
    [null, getSourceName(document.system.sourceKind)],
  ]);
  for (const [index, { id, name }] of listPipesInOrder(document).entries()) {
    namesById.set(id, appendSide(getPipeName(name, index), hotIds.has(id) ? 'hot' : null));
  }
  const options = pipes.map((pipe): PipeOption => ({
    id: pipe.id,
    icon: hotIds.has(pipe.id) ? 'flame' : 'corner-down-right',
    title: namesById.get(pipe.id) ?? '',
    subtitle: `From ${namesById.get(pipe.parentId)}`,
  }));
  return nullOption ? [{ id: null, icon: 'droplets', ...nullOption }, ...options] : options;
}

function PipeOptions(props: Props): ReactElement {
  const { title, caption, selectedId, onSelect, onClose } = props;
  const styles = useStyles();
  const [options] = useState(() => listOptions(props));
  const [query, setQuery] = useState('');
  const words = query.toLowerCase().split(/\s+/);
  const matches = options.filter((option) =>
    words.every((word) => `${option.title} ${option.subtitle}`.toLowerCase().includes(word)),
  );

  return (
    <Sheet title={title} onClose={onClose}>
      {caption !== undefined && <Caption>{caption}</Caption>}
      {options.length >= MIN_SEARCHABLE_COUNT && (
        <TextField
          label="Find a pipe"
          autoCorrect={false}
          returnKeyType="search"
          value={query}
          onChangeText={setQuery}
          helperText={
            matches.length > MAX_SHOWN_COUNT
              ? `Showing ${MAX_SHOWN_COUNT} of ${matches.length}. Type a name to find the others.`
              : undefined
          }
        />
      )}
      {matches.length === 0 && <Caption>No pipe has that name.</Caption>}
      <View role="radiogroup" aria-label={title} style={styles.list}>
        {matches.slice(0, MAX_SHOWN_COUNT).map(({ id, icon, ...content }) => (
          <ListRow
            key={id}
            {...content}
            role="radio"
            aria-checked={id === selectedId}
            leading={<Icon name={icon} color={icon === 'flame' ? 'accent' : 'primary'} />}
            trailing={id === selectedId && <Icon name="check" />}
            isGuarded
            style={[styles.row, id === selectedId && styles.selected]}
            onPress={() => {
              playSelectionHaptic();
              onClose();
              onSelect(id);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

/** Picks one of `pipes`. */
export function PipeSheet(props: Props): ReactElement {
  return (
    <Overlay>
      <PipeOptions {...props} />
    </Overlay>
  );
}

const useStyles = createStyleHook((colors) => ({
  list: { marginHorizontal: -SPACING.md },
  row: {
    minHeight: 56,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  selected: { backgroundColor: colors.primarySurface },
}));
