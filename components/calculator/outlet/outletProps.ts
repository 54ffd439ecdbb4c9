import type { Edit } from '../../../lib/calculation/document';

export interface OutletProps {
  /** The pipe that the screen was opened from. */
  pipeId: string;
  outletId: string;
  /** Creates the outlet if it does not exist. Run it before each edit. */
  prepare: Edit;
  /** As `prepare`, and clears the typed flow of an end pipe, so that its flow follows the list. */
  prepareLoad: Edit;
}
