export type AdConsent = 'granted' | 'declined';

/** The ad vendor's adapter. `Banner` is what the app renders. docs/release.md has the contract. */
export interface AdSlot<Banner> {
  /** Requests tracking consent from the user. */
  requestConsent(): Promise<AdConsent>;
  /** Rejects when there is no ad to show. */
  load(request: { isPersonalized: boolean }): Promise<Banner>;
}
