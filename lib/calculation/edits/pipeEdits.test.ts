import { ONE_PIPE } from '../../../dev/samples/documents';
import { getFieldQuantity } from '../fieldValues';
import { setFieldText } from './fieldEdits';
import { findMissingSizeMessage, selectMaterial, selectPipeType, selectSize } from './pipeEdits';

const getDiameterText = (document) => getFieldQuantity(document, 'pipe-1', 'diameter').text;

it('refills the diameter when the material changes', () => {
  expect(getDiameterText(selectMaterial(ONE_PIPE, 'pipe-1', 'pex', 'us'))).toBe('0.671');
});

it('takes the equivalent metric size', () => {
  expect(selectPipeType(ONE_PIPE, 'pipe-1', 'copper-en-1057-table-x').pipes[0].sizeId).toBe('22mm');
});

it('says when the size is not made in the new material', () => {
  const [pipe] = selectMaterial(selectSize(ONE_PIPE, 'pipe-1', '8'), 'pipe-1', 'pex', 'us').pipes;

  expect(findMissingSizeMessage(pipe)).toBe('8″ is not made in PEX. Pick another size.');
});

it('keeps a size through a material that is not made in it', () => {
  const pex = selectMaterial(selectSize(ONE_PIPE, 'pipe-1', '8'), 'pipe-1', 'pex', 'us');

  expect(getDiameterText(selectMaterial(pex, 'pipe-1', 'copper', 'us'))).toBe('7.725');
});

it('keeps a typed diameter when the material changes', () => {
  const typed = setFieldText(ONE_PIPE, 'pipe-1', 'diameter', '0.9');

  expect(getDiameterText(selectMaterial(typed, 'pipe-1', 'pex', 'us'))).toBe('0.9');
});

it('drops the old material’s C value', () => {
  const aged = setFieldText(ONE_PIPE, 'pipe-1', 'cValue', '100');

  expect(selectMaterial(aged, 'pipe-1', 'pex', 'us').pipes[0].fields.cValue).toBeUndefined();
});

it('drops the printed rating when the type changes', () => {
  const rated = setFieldText(ONE_PIPE, 'pipe-1', 'rating', '200');

  expect(selectPipeType(rated, 'pipe-1', 'copper-type-m').pipes[0].fields.rating).toBeUndefined();
});

it('keeps the C value and type when the same material is selected again', () => {
  const aged = setFieldText(ONE_PIPE, 'pipe-1', 'cValue', '100');

  expect(selectMaterial(aged, 'pipe-1', 'copper', 'si')).toBe(aged);
});

it('replaces a typed diameter with a size', () => {
  const typed = setFieldText(ONE_PIPE, 'pipe-1', 'diameter', '0.9');

  expect(getDiameterText(selectSize(typed, 'pipe-1', '1'))).toBe('1.025');
});
