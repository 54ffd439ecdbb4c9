import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MATERIAL_IDS, MATERIALS, type MaterialId } from '../../../lib/catalog/materials';
import { formatMaterialProperties, formatRoughnessMm } from '../../../lib/catalog/pipeNames';
import type { NumberLocale } from '../../../lib/units/numberLocale';
import { Card, Divider } from '../../ui/Card';
import { layout } from '../../ui/layout';
import { MaterialRing } from '../../ui/MaterialRing';
import { Caption, Text } from '../../ui/Text';

const RING_SIZE = 20;

function MaterialRow({
  materialId,
  hasColumns,
  locale,
}: {
  materialId: MaterialId;
  hasColumns: boolean;
  locale: NumberLocale;
}): ReactElement {
  const material = MATERIALS[materialId];
  const properties = formatMaterialProperties(material, locale);
  return (
    <View
      accessible
      role="group"
      aria-label={`${material.label}: ${properties}`}
      style={layout.row}
    >
      <MaterialRing materialId={materialId} size={RING_SIZE} />
      <View style={layout.fill}>
        <Text>{material.label}</Text>
        {!hasColumns && <Caption>{properties}</Caption>}
      </View>
      {hasColumns && (
        <>
          <Text variant="bodyMedium">{material.c}</Text>
          <Text variant="bodyMedium" style={styles.roughness}>
            {formatRoughnessMm(material.roughnessMm, locale)}
          </Text>
        </>
      )}
    </View>
  );
}

export function MaterialTable({ locale }: { locale: NumberLocale }): ReactElement {
  // Enlarged text outgrows the columns, so the values move under each name.
  const hasColumns = useWindowDimensions().fontScale <= 1;
  return (
    <Card title="Materials">
      {hasColumns && (
        <View aria-hidden style={[layout.row, styles.header]}>
          <Caption style={layout.fill}>Material</Caption>
          <Caption>C</Caption>
          <Caption style={styles.roughness}>Roughness (mm)</Caption>
        </View>
      )}
      <Divider />
      {MATERIAL_IDS.map((materialId) => (
        <MaterialRow
          key={materialId}
          materialId={materialId}
          hasColumns={hasColumns}
          locale={locale}
        />
      ))}
      <Divider />
      <Text variant="detail" color="textSecondary">
        Hazen-Williams uses C, and Darcy-Weisbach uses roughness. You can override either for old
        pipe. The methods disagree most for wrought iron, concrete and cast iron; the higher loss is
        the safe one for sizing.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-end' },
  roughness: { width: 72, textAlign: 'right' },
});
