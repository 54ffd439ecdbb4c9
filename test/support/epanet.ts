import { InitHydOption, LinkProperty, NodeProperty, Project, Workspace } from 'epanet-js';

import type { CalculationResult } from '../../lib/hydraulics/types';

/** A run as an EPANET network: a reservoir, then one pipe and one junction per segment. */
export interface EpanetModel {
  /** Solves the open network again and returns its Hazen-Williams friction loss. */
  solveHeadLossFt(): number;
  /** Solves it again and returns each pipe's velocity and loss, as `calculateSupplyRun` does. */
  solvePipes(): { velocityFps: number; headLossFt: number }[];
  close(): void;
}

const RESERVOIR_HEAD_FT = 1000;

export async function loadEpanetWorkspace(): Promise<Workspace> {
  const workspace = new Workspace();
  await workspace.loadModule();
  return workspace;
}

/** Each junction draws the difference between the flows of the pipes on either side of it. */
function buildInputFile({ segments }: CalculationResult): string {
  return [
    '[RESERVOIRS]',
    `N0 ${RESERVOIR_HEAD_FT}`,
    '[JUNCTIONS]',
    ...segments.map(
      ({ flowGpm }, index) => `N${index + 1} 0 ${flowGpm - (segments[index + 1]?.flowGpm ?? 0)}`,
    ),
    '[PIPES]',
    ...segments.map(
      ({ lengthFt, equivalentLengthFt, diameterIn, cValue }, index) =>
        `P${index + 1} N${index} N${index + 1} ${lengthFt + equivalentLengthFt} ${diameterIn} ${cValue}`,
    ),
    '[OPTIONS]',
    'UNITS GPM',
    'HEADLOSS H-W',
    // The default, 0.001, stops before the head converges at flows under about 0.1 gpm.
    'ACCURACY 0.00001',
    '[REPORT]',
    'MESSAGES NO',
    '[END]',
  ].join('\n');
}

/** Fittings enter as the equivalent lengths in `result`. Rise and devices are left out. */
export function createEpanetModel(workspace: Workspace, result: CalculationResult): EpanetModel {
  workspace.writeFile('run.inp', buildInputFile(result));
  const project = new Project(workspace);
  project.open('run.inp', 'run.rpt', 'run.out');
  project.openH();
  const lastNodeIndex = project.getNodeIndex(`N${result.segments.length}`);

  function solveNetwork(): void {
    project.initH(InitHydOption.NoSave);
    project.runH();
  }

  return {
    solveHeadLossFt() {
      solveNetwork();
      return RESERVOIR_HEAD_FT - project.getNodeValue(lastNodeIndex, NodeProperty.Head);
    },
    solvePipes() {
      solveNetwork();
      return result.segments.map((_, index) => ({
        velocityFps: project.getLinkValue(index + 1, LinkProperty.Velocity),
        headLossFt: project.getLinkValue(index + 1, LinkProperty.Headloss),
      }));
    },
    close() {
      project.closeH();
      project.close();
    },
  };
}
