import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createDocument } from '../../lib/calculation/createDocument';
import { createFromTemplate } from '../../lib/calculation/templates/createFromTemplate';
import {
  readCounts,
  TEMPLATE_KINDS,
  TEMPLATE_MATERIAL_IDS,
  TEMPLATES,
  type CountTexts,
  type TemplateKind,
} from '../../lib/calculation/templates/templates';
import { MATERIALS, type MaterialId } from '../../lib/catalog/materials';
import { SPACING } from '../../lib/theme/metrics';
import { formatCount } from '../../lib/units/formatNumber';
import { useDocument, useDocumentActions } from '../../providers/DocumentProvider';
import { useUnitSystem } from '../../providers/SettingsProvider';
import { DemandMethodControl } from '../calculator/DemandMethodControl';
import { LiveFooter } from '../calculator/LiveFooter';
import { useAppNavigation } from '../navigation/routes';
import { Button } from '../ui/Button';
import { Card, ListCard } from '../ui/Card';
import { Screen } from '../ui/Screen';
import { SegmentedControl } from '../ui/SegmentedControl';
import { StepperRow } from '../ui/StepperRow';
import { Caption, Label, Text } from '../ui/Text';
import { TemplateTile } from './TemplateTile';

const MATERIAL_OPTIONS = TEMPLATE_MATERIAL_IDS.map((id) => ({
  value: id,
  label: MATERIALS[id].label,
}));

/** Turns a few counts into a system's pipes and fixtures. */
export function TemplatesScreen(): ReactElement {
  const navigation = useAppNavigation();
  const unitSystem = useUnitSystem();
  const { replaceDocument } = useDocumentActions();
  const { decimalSeparator, units, system } = useDocument((document) => document);
  const [kind, setKind] = useState<TemplateKind>('house');
  const [materialId, setMaterialId] = useState<MaterialId>('copper');
  const [textsByKind, setTextsByKind] = useState<Partial<Record<TemplateKind, CountTexts>>>({});

  const template = TEMPLATES[kind];
  const texts = textsByKind[kind] ?? {};
  const { counts, errors } = readCounts(kind, texts, decimalSeparator);
  const defaults = { unitSystem, decimalSeparator, demandMethod: system.demandMethod };
  const document = createFromTemplate(createDocument(defaults, units), {
    kind,
    counts,
    materialId,
    unitSystem,
  });
  const isValid = Object.keys(errors).length === 0;
  const summary = isValid ? formatCount(document.pipes.length, 'pipe') : 'Correct the marked count';

  function createSystem(): void {
    if (!navigation.isFocused()) return;
    replaceDocument(`Start from ${template.title}`, document, null);
    navigation.replace('Lengths');
  }

  return (
    <Screen
      footer={
        <LiveFooter
          label={`${summary}. Lengths next`}
          button={<Button label="Create" isDisabled={!isValid} isGuarded onPress={createSystem} />}
        >
          <Caption>{summary}</Caption>
          <Text variant="heading">Lengths next</Text>
        </LiveFooter>
      }
    >
      <View role="radiogroup" aria-label="Template" style={styles.tiles}>
        {TEMPLATE_KINDS.map((tileKind) => (
          <TemplateTile
            key={tileKind}
            kind={tileKind}
            isSelected={tileKind === kind}
            onSelect={() => setKind(tileKind)}
          />
        ))}
      </View>
      <ListCard title={template.countsTitle}>
        {template.counts.map(({ name, label, min, max, initial }) => (
          <StepperRow
            key={name}
            label={label}
            text={texts[name] ?? String(initial)}
            count={counts[name]}
            minCount={min}
            maxCount={max}
            error={errors[name]}
            onChangeText={(text) =>
              setTextsByKind({ ...textsByKind, [kind]: { ...texts, [name]: text } })
            }
          />
        ))}
      </ListCard>
      <Card isCompact>
        <Label>Indoor pipe</Label>
        <SegmentedControl
          label="Indoor pipe"
          options={MATERIAL_OPTIONS}
          value={materialId}
          onChange={setMaterialId}
        />
        <Label>Peak demand by</Label>
        <DemandMethodControl />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});
