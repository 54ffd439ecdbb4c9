import { InitHydOption, LinkProperty, NodeProperty, Project, Workspace } from 'epanet-js';

import type { CurvePoint } from '../../lib/hydraulics/input';
import type { SystemResult } from '../../lib/hydraulics/result';

/** Far above any loss, so that no junction's pressure is negative. */
const RESERVOIR_HEAD_FT = 10_000;

export interface EpanetPipe {
  velocityFps: number;
  /** Friction from the source to the pipe's end. */
  pathHeadLossFt: number;
  /** The pressure head at the pipe's end, relative to the source's. */
  pressureChangeFt: number;
}

/** A system as an open EPANET network: a reservoir, then one link and one junction for each pipe. */
export interface EpanetModel {
  /** Solves the network again and reads each pipe's velocity and end pressure, in input order. */
  solvePipes(): EpanetPipe[];
  close(): void;
}

export async function loadEpanetWorkspace(): Promise<Workspace> {
  const workspace = new Workspace();
  await workspace.loadModule();
  return workspace;
}

function openProject(workspace: Workspace, sections: string[]): Project {
  const options = [
    '[OPTIONS]',
    'UNITS GPM',
    'HEADLOSS H-W',
    // The default, 0.001, stops before the head converges at flows under about 0.1 gpm.
    'ACCURACY 0.00001',
    '[REPORT]',
    'MESSAGES NO',
    '[END]',
  ];
  workspace.writeFile('system.inp', [...sections, ...options].join('\n'));
  const project = new Project(workspace);
  project.open('system.inp', 'system.rpt', 'system.out');
  project.openH();
  return project;
}

function solveProject(project: Project): void {
  project.initH(InitHydOption.NoSave);
  project.runH();
}

function closeProject(project: Project): void {
  project.closeH();
  project.close();
}

/** Link `P<n>` ends at node `N<n>`, counting from 1. Fittings enter as equivalent lengths. */
function listPipeLines({ input, pipes }: SystemResult): string[] {
  const numbers = new Map(input.pipes.map(({ id }, index) => [id, index + 1]));
  return input.pipes.map(({ parentId, lengthFt }, index) => {
    const { equivalentLengthFt, diameterIn, cValue } = pipes[index];
    const nodes = `N${numbers.get(parentId ?? '') ?? 0} N${index + 1}`;
    return `P${index + 1} ${nodes} ${lengthFt + equivalentLengthFt} ${diameterIn} ${cValue}`;
  });
}

function listElevationsFt({ input }: SystemResult): number[] {
  const elevationsFt = new Map<string | null, number>();
  for (const { id, parentId, riseFt } of input.pipes) {
    elevationsFt.set(id, (elevationsFt.get(parentId) ?? 0) + riseFt);
  }
  return [...elevationsFt.values()];
}

/** What each junction draws for EPANET to carry the result's flows. Negative with diversity. */
export function listFlowDifferencesGpm({ input, pipes }: SystemResult): number[] {
  const demandsGpm = new Map(pipes.map(({ id, flowGpm }) => [id, flowGpm]));
  input.pipes.forEach(({ parentId }, index) => {
    if (parentId) demandsGpm.set(parentId, (demandsGpm.get(parentId) ?? 0) - pipes[index].flowGpm);
  });
  return [...demandsGpm.values()];
}

/** Hazen-Williams, without devices or repeats. `demandsGpm` is the draw at each pipe's end. */
export function createEpanetModel(
  workspace: Workspace,
  result: SystemResult,
  demandsGpm = listFlowDifferencesGpm(result),
): EpanetModel {
  const elevationsFt = listElevationsFt(result);
  const project = openProject(workspace, [
    '[JUNCTIONS]',
    ...demandsGpm.map((demandGpm, index) => `N${index + 1} ${elevationsFt[index]} ${demandGpm}`),
    '[RESERVOIRS]',
    `N0 ${RESERVOIR_HEAD_FT}`,
    '[PIPES]',
    ...listPipeLines(result),
  ]);
  return {
    solvePipes() {
      solveProject(project);
      return elevationsFt.map((elevationFt, index) => {
        const lossFt = RESERVOIR_HEAD_FT - project.getNodeValue(index + 1, NodeProperty.Head);
        return {
          velocityFps: project.getLinkValue(index + 1, LinkProperty.Velocity),
          pathHeadLossFt: lossFt,
          pressureChangeFt: -lossFt - elevationFt,
        };
      });
    },
    close: () => closeProject(project),
  };
}

/**
 * The flow through `result`'s pipes in series, from a pump in an open source to a fixed pressure
 * head of `endHeadFt` at the last pipe's end.
 */
export function solveEpanetPumpFlowGpm(
  workspace: Workspace,
  result: SystemResult,
  curve: CurvePoint[],
  endHeadFt: number,
): number {
  const elevationsFt = listElevationsFt(result);
  const project = openProject(workspace, [
    '[JUNCTIONS]',
    ...elevationsFt.map((_, index) => `N${index} ${elevationsFt[index - 1] ?? 0} 0`),
    '[RESERVOIRS]',
    'SOURCE 0',
    `N${elevationsFt.length} ${elevationsFt[elevationsFt.length - 1] + endHeadFt}`,
    '[PIPES]',
    ...listPipeLines(result),
    '[PUMPS]',
    'PUMP SOURCE N0 HEAD CURVE1',
    '[CURVES]',
    ...curve.map(({ flowGpm, headFt }) => `CURVE1 ${flowGpm} ${headFt}`),
  ]);
  solveProject(project);
  const flowGpm = project.getLinkValue(project.getLinkIndex('PUMP'), LinkProperty.Flow);
  closeProject(project);
  return flowGpm;
}
