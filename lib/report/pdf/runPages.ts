import { getFirstSegment } from '../../hydraulics/supplyRun';
import type { CalculationResult } from '../../hydraulics/types';
import { sumBy } from '../../units/sumBy';
import type { UnitSystem } from '../../units/units';
import { buildLossChart } from '../charts';
import { listConditionRows, listSegmentInputRows } from '../inputRows';
import { buildNotices } from '../notices';
import { buildPressureBudget, listBudgetRows } from '../pressureBudget';
import type { BoostedRun } from '../pumpBoost';
import { listFixtureSections, type ReportSubject } from '../reportSections';
import { buildLossRows, listSegmentRows } from '../resultRows';
import type { ReportRow, ReportSection } from '../rows';
import { renderChart, renderColumns, renderNotices, renderRows, renderSection } from './blocks';
import { renderKeyFigures, renderNotes } from './heading';
import { markup, type Content, type Markup } from './markup';
import { renderExclusionSection, renderMethodSection } from './methodSections';
import { renderPipeDetails, renderWorksheetTables } from './worksheet';

/** Content that starts on a new sheet of paper, and runs over onto more if it must. */
export interface Page {
  content: Content;
  /** The size of type and spacing. */
  density: 'regular' | 'medium' | 'compact';
}

/** A section in a column, with its approximate height in rows. */
interface Block {
  content: Markup;
  rowCount: number;
}

const SECTION_TITLE_ROW_COUNT = 2;
const NOTE_CHARACTERS_PER_ROW = 100;
/** The most rows of notes, notices and columns that fit on the first page, measured in Chromium. */
const MAX_ROW_COUNTS = { regular: 30, medium: 36 };
/** A longer worksheet starts on its own page. */
const MAX_INLINE_SEGMENT_COUNT = 4;
/** A longer worksheet leaves no room on its page for the fittings of its pipes. */
const MAX_SHARED_PAGE_SEGMENT_COUNT = 10;
const CHART_HEIGHT = 140;

function createRowBlock({ title, rows }: ReportSection, totalRow?: ReportRow): Block {
  return {
    content: renderSection(title, renderRows(rows, totalRow)),
    rowCount: rows.length + SECTION_TITLE_ROW_COUNT,
  };
}

function listBudgetBlocks(result: BoostedRun, unitSystem: UnitSystem): Block[] {
  const budget = buildPressureBudget(result, unitSystem);
  if (!budget) return [];
  return [
    createRowBlock({ title: 'Pressure budget', rows: listBudgetRows(budget) }, budget.headline),
  ];
}

/** The blocks that end every run: the chart, the method and what is left out. */
function listClosingBlocks(result: ReportSubject, unitSystem: UnitSystem): Block[] {
  const chart = buildLossChart(result, unitSystem);
  return [
    { content: renderSection(chart.title, renderChart(chart, CHART_HEIGHT)), rowCount: 11 },
    { content: renderMethodSection(result), rowCount: result.method === 'hw' ? 8 : 12 },
    { content: renderExclusionSection(result), rowCount: 7 },
  ];
}

/** Two columns. Each block in turn goes to the shorter one. */
function arrangeBlocks(blocks: Block[]): Block {
  const left: Block[] = [];
  const right: Block[] = [];
  const countRows = (column: Block[]): number => sumBy(column, (block) => block.rowCount);
  const listContents = (column: Block[]): Markup[] => column.map((block) => block.content);
  for (const block of blocks) (countRows(left) <= countRows(right) ? left : right).push(block);
  return {
    content: renderColumns(listContents(left), listContents(right)),
    rowCount: Math.max(countRows(left), countRows(right)),
  };
}

function selectDensity(rowCount: number): Page['density'] {
  if (rowCount <= MAX_ROW_COUNTS.regular) return 'regular';
  return rowCount <= MAX_ROW_COUNTS.medium ? 'medium' : 'compact';
}

/** The first page: notes, key figures and notices, above `body`. */
function createFirstPage(subject: ReportSubject, unitSystem: UnitSystem, body: Block): Page {
  const notices = buildNotices(subject, unitSystem);
  const noteRowCount = sumBy(subject.notes?.split('\n') ?? [], (line) =>
    Math.ceil((line.length + 1) / NOTE_CHARACTERS_PER_ROW),
  );
  return {
    content: [
      renderNotes(subject.notes),
      renderKeyFigures(subject, unitSystem),
      renderNotices(notices),
      body.content,
    ],
    density: selectDensity(noteRowCount + notices.length + body.rowCount),
  };
}

function listSinglePipePages(subject: ReportSubject, unitSystem: UnitSystem): Page[] {
  const segment = getFirstSegment(subject);
  const { pressureLoss, headLoss } = buildLossRows(subject, unitSystem);
  const body = arrangeBlocks([
    createRowBlock({
      title: 'Inputs',
      rows: [
        ...listSegmentInputRows(segment, unitSystem),
        ...listConditionRows(subject, unitSystem),
      ],
    }),
    createRowBlock({
      title: 'Results',
      rows: [pressureLoss, headLoss, ...listSegmentRows(segment, unitSystem)],
    }),
    ...listBudgetBlocks(subject, unitSystem),
    ...listFixtureSections(segment, 'Fixtures', unitSystem).map((section) =>
      createRowBlock(section),
    ),
    ...listClosingBlocks(subject, unitSystem),
  ]);
  return [createFirstPage(subject, unitSystem, body)];
}

/** The fixture lists of several pipes, two abreast, so that a page can break between the pairs. */
function renderFixtureLists({ segments }: CalculationResult, unitSystem: UnitSystem): Markup[] {
  const lists = segments
    .flatMap((segment, index) =>
      listFixtureSections(segment, `Fixtures on pipe ${index + 1}`, unitSystem),
    )
    .map((section) => createRowBlock(section).content);
  return lists.flatMap((list, index) =>
    index % 2 === 0 ? renderColumns(list, lists[index + 1]) : [],
  );
}

function listWorksheetPages(subject: ReportSubject, unitSystem: UnitSystem): Page[] {
  const { pressureLoss, headLoss } = buildLossRows(subject, unitSystem);
  const summary = arrangeBlocks([
    ...listBudgetBlocks(subject, unitSystem),
    createRowBlock({
      title: 'Results',
      rows: [pressureLoss, headLoss, ...listConditionRows(subject, unitSystem)],
    }),
    ...listClosingBlocks(subject, unitSystem),
  ]);
  const tables = renderWorksheetTables(subject, unitSystem);
  const details = renderPipeDetails(subject, unitSystem);
  const fixtureLists = renderFixtureLists(subject, unitSystem);
  const segmentCount = subject.segments.length;
  const createPage = (content: Content): Page => ({ content, density: 'medium' });
  const fixturePages = fixtureLists.length > 0 ? [createPage(fixtureLists)] : [];

  if (segmentCount <= MAX_INLINE_SEGMENT_COUNT) {
    const body = {
      content: markup`${tables}${details}${summary.content}`,
      // The table's title, header, total and caption take about as much room as four pipes.
      rowCount: (segmentCount + 4) * 2 + (details ? segmentCount + 3 : 0) + summary.rowCount,
    };
    return [createFirstPage(subject, unitSystem, body), ...fixturePages];
  }
  const firstPage = createFirstPage(subject, unitSystem, summary);
  if (!details || segmentCount <= MAX_SHARED_PAGE_SEGMENT_COUNT)
    return [firstPage, ...tables.map((table) => createPage([table, details])), ...fixturePages];
  return [firstPage, ...tables.map(createPage), createPage([details, fixtureLists])];
}

/** The pages about the run itself: one sheet for one pipe, or a worksheet for several. */
export function listRunPages(subject: ReportSubject, unitSystem: UnitSystem): Page[] {
  return subject.segments.length === 1
    ? listSinglePipePages(subject, unitSystem)
    : listWorksheetPages(subject, unitSystem);
}
