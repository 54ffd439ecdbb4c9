import type { ReactElement } from 'react';

import { useDocument } from '../../providers/DocumentProvider';
import { Outline } from '../outline/Outline';
import { SinglePipeForm } from './singlePipe/SinglePipeForm';

export function CalculatorScreen(): ReactElement {
  const singlePipeId = useDocument(({ pipes }) => (pipes.length === 1 ? pipes[0]?.id : undefined));
  return singlePipeId === undefined ? <Outline /> : <SinglePipeForm pipeId={singlePipeId} />;
}
