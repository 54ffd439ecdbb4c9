import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { buildPipeSection } from '../../../lib/report/inputs';
import type { PipeReport } from '../../../lib/report/model';
import { appendSide } from '../../../lib/report/names';
import { buildVelocityReport, listPipeReports } from '../../../lib/report/pipeReports';
import { SPACING } from '../../../lib/theme/metrics';
import { createMeasure, formatMeasure } from '../../../lib/units/amount';
import { attachUnits } from '../../../lib/units/formatNumber';
import { formatPhrase } from '../../../lib/units/phrase';
import { Button } from '../../ui/Button';
import { Divider, ListCard } from '../../ui/Card';
import { layout } from '../../ui/layout';
import { MaterialRing } from '../../ui/MaterialRing';
import { MeasureText } from '../../ui/MeasureText';
import { Caption } from '../../ui/Text';
import { Disclosure } from '../Disclosure';
import type { ReportProps, ResultControls } from '../reportProps';
import { ReportRows } from '../SectionCard';
import { SizeTable } from '../sizing/SizeTable';
import { StatusText } from '../StatusLine';
import { usePaging } from '../usePaging';
import { VelocityGauge } from '../VelocityGauge';

const INITIAL_ROW_COUNT = 6;

interface Props extends ReportProps {
  controls?: ResultControls;
}

function PipeDetails({ controls, pipeId, ...props }: Props & { pipeId: string }): ReactElement {
  const { source, format } = props;
  return (
    <>
      <Divider />
      <VelocityGauge report={buildVelocityReport(source, pipeId)} format={format} />
      {controls && (
        <View style={styles.fullWidth}>
          <SizeTable {...props} pipeId={pipeId} onSelect={controls.selectSize} />
        </View>
      )}
      <Divider />
      <ReportRows rows={buildPipeSection(source, pipeId).rows} format={format} />
      {controls && (
        <Button
          label="Edit this pipe"
          icon="pencil"
          variant="secondary"
          onPress={() => controls.runAction({ kind: 'edit-pipe', pipeId })}
        />
      )}
    </>
  );
}

const PipeRow = memo(function PipeRow({
  pipe,
  ...props
}: Props & { pipe: PipeReport }): ReactElement {
  const { source, format } = props;
  const materialId = source.result.input.pipes.find(({ id }) => id === pipe.id)?.materialId;
  const description = formatPhrase(pipe.description, format);
  const detail = formatPhrase(pipe.detail, format);
  const name = appendSide(pipe.name, pipe.isHot ? 'hot' : null);
  const loss = { ...createMeasure(pipe.loss, format), secondary: null };
  const flagLabel = pipe.flag && formatPhrase(pipe.flag.label, format);

  return (
    <Disclosure
      label={[name, description, formatMeasure(loss), detail, flagLabel].filter(Boolean).join(', ')}
      title={name}
      subtitle={description}
      detail={
        <View style={layout.spread}>
          <Caption>{attachUnits(detail)}</Caption>
          {pipe.flag && flagLabel && <StatusText tone={pipe.flag.tone} label={flagLabel} />}
        </View>
      }
      leading={materialId && <MaterialRing materialId={materialId} size={28} />}
      trailing={<MeasureText measure={loss} />}
    >
      <PipeDetails {...props} pipeId={pipe.id} />
    </Disclosure>
  );
});

/** The pipes of a system. A row expands to its velocity, other sizes, inputs and outputs. */
export function PipeList(props: Props): ReactElement {
  const pipes = useMemo(() => listPipeReports(props.source), [props.source]);
  const { visibleItems, moreButton } = usePaging(pipes, INITIAL_ROW_COUNT, 'pipes');
  return (
    <ListCard title="Pipes" caption="Friction loss">
      {visibleItems.map((pipe) => (
        <PipeRow key={pipe.id} {...props} pipe={pipe} />
      ))}
      {moreButton}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  fullWidth: { marginHorizontal: -SPACING.lg },
});
