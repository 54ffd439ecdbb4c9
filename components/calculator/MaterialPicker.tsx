import { memo, useState, type ReactElement } from 'react';

import { MATERIAL_IDS, MATERIALS, type MaterialId } from '../../lib/catalog/materials';
import { formatMaterialProperties } from '../../lib/catalog/pipeNames';
import { selectMaterial } from '../../lib/form/segmentEdits';
import { useCalculatorForm } from '../../providers/CalculatorFormProvider';
import { Icon } from '../ui/Icon';
import { RowContent } from '../ui/ListRow';
import { MaterialRing } from '../ui/MaterialRing';
import { OptionSheet } from '../ui/OptionSheet';
import { Touchable } from '../ui/Touchable';

const OPTIONS = MATERIAL_IDS.map((id) => ({
  id,
  title: MATERIALS[id].label,
  subtitle: formatMaterialProperties(MATERIALS[id]),
  leading: <MaterialRing materialId={id} size={32} />,
}));

interface Props {
  materialId: MaterialId;
  /** Replaces the material's own C and roughness in the caption. */
  overrideText: string | undefined;
}

export const MaterialPicker = memo(function MaterialPicker({
  materialId,
  overrideText,
}: Props): ReactElement {
  const { editSegment, decimalSeparator } = useCalculatorForm();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const material = MATERIALS[materialId];
  const subtitle = overrideText ?? formatMaterialProperties(material);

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
          subtitle={subtitle}
          subtitleColor={overrideText ? 'accent' : undefined}
          leading={<MaterialRing materialId={materialId} size={40} />}
          trailing={<Icon name="chevrons-up-down" color="textSecondary" />}
        />
      </Touchable>
      {isSheetOpen && (
        <OptionSheet
          title="Material"
          options={OPTIONS}
          selectedId={materialId}
          onSelect={(id) => editSegment((segment) => selectMaterial(segment, id, decimalSeparator))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
});
