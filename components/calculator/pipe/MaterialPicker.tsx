import { useState, type ReactElement } from 'react';

import type { PipeDocument, SystemDocument } from '../../../lib/calculation/document';
import { selectMaterial } from '../../../lib/calculation/edits/pipeEdits';
import { readField } from '../../../lib/calculation/fieldValues';
import { MATERIAL_IDS, MATERIALS, type MaterialId } from '../../../lib/catalog/materials';
import { formatMaterialProperties, formatRoughnessMm } from '../../../lib/catalog/pipeNames';
import type { NumberLocale } from '../../../lib/units/numberLocale';
import { useDocumentActions } from '../../../providers/DocumentProvider';
import { useShowToast } from '../../../providers/ToastProvider';
import { Icon } from '../../ui/Icon';
import { useIsNarrow } from '../../ui/layout';
import { RowContent } from '../../ui/ListRow';
import { MaterialRing } from '../../ui/MaterialRing';
import { OptionSheet } from '../../ui/OptionSheet';
import { Touchable } from '../../ui/Touchable';
import { useCalculationFormat } from '../useCalculationFormat';
import { usePipeValue } from '../usePipeValue';

/** Undefined while the pipe uses its material's own C and roughness. */
function describeOverrides(
  document: SystemDocument,
  pipe: PipeDocument,
  locale: NumberLocale,
): string | undefined {
  const material = MATERIALS[pipe.materialId];
  const c = readField(document, pipe, 'cValue') ?? material.c;
  const roughnessMm = readField(document, pipe, 'roughness') ?? material.roughnessMm;
  if (c === material.c && roughnessMm === material.roughnessMm) return undefined;
  return `Overridden: ${formatMaterialProperties({ c, roughnessMm }, locale)}`;
}

interface Props {
  pipeId: string;
  /** Shortens the caption, for a row that is shared with another control. */
  isCompact?: boolean;
}

export function MaterialPicker({ pipeId, isCompact }: Props): ReactElement | null {
  const format = useCalculationFormat();
  const isNarrow = useIsNarrow();
  const showToast = useShowToast();
  const { editDocument } = useDocumentActions();
  const materialId = usePipeValue(pipeId, (pipe) => pipe.materialId);
  const overrideText = usePipeValue(pipeId, (pipe, document) =>
    describeOverrides(document, pipe, format),
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!materialId) return null;

  const material = MATERIALS[materialId];
  const subtitle = overrideText ?? formatMaterialProperties(material, format);
  const shortSubtitle = `C ${material.c} · ${formatRoughnessMm(material.roughnessMm, format)} mm`;

  function changeMaterial(id: MaterialId): void {
    const isChanged = editDocument(`Use ${MATERIALS[id].label}`, (document) =>
      selectMaterial(document, pipeId, id, format.unitSystem),
    );
    if (isChanged && overrideText) showToast('C and roughness are those of new pipe again');
  }

  return (
    <>
      <Touchable
        role="combobox"
        aria-expanded={isSheetOpen}
        label="Material"
        accessibilityHint={`${material.label}, ${subtitle}`}
        onPress={() => setIsSheetOpen(true)}
      >
        <RowContent
          title={material.label}
          subtitle={(isCompact || isNarrow) && !overrideText ? shortSubtitle : subtitle}
          subtitleColor={overrideText ? 'accent' : undefined}
          leading={<MaterialRing materialId={materialId} size={40} />}
          trailing={<Icon name="chevrons-up-down" color="textSecondary" />}
        />
      </Touchable>
      {isSheetOpen && (
        <OptionSheet
          title="Material"
          options={MATERIAL_IDS.map((id) => ({
            id,
            title: MATERIALS[id].label,
            subtitle: formatMaterialProperties(MATERIALS[id], format),
            leading: <MaterialRing materialId={id} size={32} />,
          }))}
          selectedId={materialId}
          onSelect={changeMaterial}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
