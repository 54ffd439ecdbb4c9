import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FITTING_IDS, FITTINGS, type FittingId } from '../../lib/catalog/fittings';
import { MATERIALS } from '../../lib/catalog/materials';
import { formatJointType } from '../../lib/catalog/pipeNames';
import { RANGES } from '../../lib/form/limits';
import { readDiameter } from '../../lib/form/segmentEdits';
import { calculateFittingLengthFt } from '../../lib/hydraulics/equivalentLength';
import { describePipe } from '../../lib/report/descriptions';
import { SPACING } from '../../lib/theme/metrics';
import { formatQuantity } from '../../lib/units/measure';
import {
  useCalculatorForm,
  useFormSelector,
  useSelectedSegment,
} from '../../providers/CalculatorFormProvider';
import { useUnitSystem } from '../../providers/SettingsProvider';
import { ListCard } from '../ui/Card';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Caption } from '../ui/Text';
import { FormCountStepper } from './FormFields';

/** The joint type and a stepper for each fitting, with its equivalent length at this size. */
export function FittingList(): ReactElement {
  const { editSegment, decimalSeparator } = useCalculatorForm();
  const unitSystem = useUnitSystem();
  const { segment, path } = useSelectedSegment();
  const title = useFormSelector(({ segments, selectedIndex }) =>
    segments.length > 1 ? `Fittings on pipe ${selectedIndex + 1}` : 'Fittings',
  );
  const { materialId, jointTypeId } = segment;
  const { jointTypeIds } = MATERIALS[materialId];
  const diameterIn = readDiameter(segment, decimalSeparator);
  const pipe =
    diameterIn === null ? null : { ...segment, diameterIn, diameterUnit: segment.diameter.unit };

  const describeLength = (id: FittingId): string =>
    pipe
      ? `${formatQuantity('equivalentLength', calculateFittingLengthFt(id, pipe), unitSystem)} each`
      : 'Length depends on the size';

  return (
    <ListCard title={title} caption={pipe ? describePipe(pipe) : 'No size yet'}>
      <View style={styles.joints}>
        {jointTypeIds.length > 1 ? (
          <SegmentedControl
            label="Joint type"
            options={jointTypeIds.map((id) => ({
              value: id,
              label: formatJointType(materialId, id),
            }))}
            value={jointTypeId}
            onChange={(id) => editSegment((current) => ({ ...current, jointTypeId: id }))}
          />
        ) : (
          <Caption>
            {jointTypeId ? `${formatJointType(materialId, jointTypeId)} joints. ` : ''}Each fitting
            counts as a length of straight pipe.
          </Caption>
        )}
      </View>
      {FITTING_IDS.map((id) => (
        <FormCountStepper
          key={id}
          path={`${path}.fittingCounts.${id}`}
          label={FITTINGS[id].label}
          caption={describeLength(id)}
          range={RANGES.fittingCount}
          text={segment.fittingCounts[id] ?? ''}
          onChangeText={(text) =>
            editSegment((current) => ({
              ...current,
              fittingCounts: { ...current.fittingCounts, [id]: text },
            }))
          }
        />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  joints: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
