export type AdConsent = 'granted' | 'declined';

/** The ad vendor's adapter. `Banner` is what the app renders. docs/release.md has the contract. */
export interface AdSlot<Banner> {
  /** Asks the user for tracking consent. */
  requestConsent(): Promise<AdConsent>;
  /** Rejects when there is no ad to show. */
  load(request: { isPersonalized: boolean }): Promise<Banner>;
}
