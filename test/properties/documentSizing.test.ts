import * as samples from '../../dev/samples/documents';
import { SYSTEM_ID, type SystemDocument } from '../../lib/calculation/document';
import { setFieldValue } from '../../lib/calculation/edits/fieldEdits';
import { selectMaterial } from '../../lib/calculation/edits/pipeEdits';
import {
  applyRemedy,
  isAutomaticRemedy,
  applySizeProposal,
} from '../../lib/calculation/edits/sizingEdits';
import { evaluateDocument } from '../../lib/calculation/evaluateDocument';
import { proposeSizes } from '../../lib/hydraulics/sizing/proposeSizes';

function setSupply(document: SystemDocument, pressurePsi: number): SystemDocument {
  const edited = setFieldValue(document, SYSTEM_ID, 'lowestPressure', pressurePsi);
  return setFieldValue(edited, SYSTEM_ID, 'highestPressure', pressurePsi + 20);
}

/** The document as it is, in PVC, and with its sizes locked. */
function listVariants(document: SystemDocument): SystemDocument[] {
  return [
    document,
    document.pipes.reduce((edited, { id }) => selectMaterial(edited, id, 'pvc', 'us'), document),
    { ...document, pipes: document.pipes.map((pipe) => ({ ...pipe, isSizeLocked: true })) },
  ];
}

const { APARTMENTS, GRAVITY_LINE, HOUSE, LOOP, PUMP_CURVE, SHORT_RUN, WELL } = samples;
const cases = [HOUSE, APARTMENTS, SHORT_RUN]
  .flatMap((document) =>
    [25, 40, 50, 60, 70, 120].map((pressurePsi) => setSupply(document, pressurePsi)),
  )
  .concat(WELL, PUMP_CURVE, GRAVITY_LINE, LOOP)
  .flatMap(listVariants)
  .flatMap((document) => {
    const { result } = evaluateDocument(document);
    return result ? [{ document, outcome: proposeSizes(result) }] : [];
  });

it('gives the proposed pipes and status when a proposal is applied to the document', () => {
  const proposals = cases.flatMap(({ document, outcome }) =>
    outcome.kind === 'proposed' ? [{ document, proposal: outcome }] : [],
  );
  for (const { document, proposal } of proposals) {
    const { pipes, status } = proposal.result;
    expect(evaluateDocument(applySizeProposal(document, proposal)).result).toMatchObject({
      pipes,
      status,
    });
  }
  expect(proposals.length).toBeGreaterThan(4);
});

it('can be sized after a sufficient remedy is applied to the document', () => {
  const editedDocuments = cases.flatMap(({ document, outcome }) =>
    (outcome.kind === 'impossible' ? outcome.remedies : [])
      .filter(({ isSufficient }) => isSufficient)
      .filter(isAutomaticRemedy)
      .map((remedy) => applyRemedy(document, remedy)),
  );
  for (const document of editedDocuments) {
    const { result } = evaluateDocument(document);
    expect(result && proposeSizes(result).kind).toMatch(/proposed|unchanged/);
  }
  expect(editedDocuments.length).toBeGreaterThan(10);
});
