import { useState, type ReactElement } from 'react';

import type { PipeDocument, SystemDocument } from '../../lib/calculation/document';
import { listHotPipeIds, listPipesInOrder } from '../../lib/calculation/tree';
import { appendSide, getPipeName, getSourceName } from '../../lib/report/names';
import { Icon } from '../ui/Icon';
import { OptionList, type ListOption } from '../ui/OptionSheet';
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

type PipeOption = ListOption<string | null>;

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
    leading: hotIds.has(pipe.id) ? (
      <Icon name="flame" color="accent" />
    ) : (
      <Icon name="corner-down-right" />
    ),
    title: namesById.get(pipe.id) ?? '',
    subtitle: `From ${namesById.get(pipe.parentId)}`,
  }));
  return nullOption
    ? [{ id: null, leading: <Icon name="droplets" />, ...nullOption }, ...options]
    : options;
}

function PipeOptions(props: Props): ReactElement {
  const { title, caption, onClose } = props;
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
      <OptionList {...props} options={matches.slice(0, MAX_SHOWN_COUNT)} />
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
