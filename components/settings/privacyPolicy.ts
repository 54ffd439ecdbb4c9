export interface PolicySection {
  title: string;
  body: string;
}

/** The hosted copy that the stores link to must match this text. See docs/release.md. */
export const POLICY_SUMMARY =
  'Truebore has no account and no analytics. We never receive your calculations or your details.';

export const POLICY_SECTIONS: readonly PolicySection[] = [
  {
    title: 'What stays on your phone',
    body: 'Your calculations, projects, notes, Prepared by details and settings, and whether you have Pro. They are left out of iCloud and Google backups. On Android 12 or later, a direct phone-to-phone transfer can copy them to your new phone.',
  },
  {
    title: 'What you choose to share',
    body: 'A PDF, spreadsheet, backup or copied result leaves Truebore only when you ask, and goes only where you send it. These files are not encrypted, and can hold client names, addresses and your license number. Restore reads only the file that you pick.',
  },
  {
    title: 'Purchases',
    body: 'Apple or Google takes the payment, under its own privacy policy. Truebore asks the store whether you own Pro and keeps the purchase’s reference on this phone. It never sees your payment details.',
  },
  {
    title: 'Deleting your data',
    body: 'Delete a calculation or project in History, or uninstall Truebore to remove everything. We hold no copy, so we cannot recover it. Files that you shared stay where you sent them.',
  },
  {
    title: 'Questions',
    body: 'Write to us at the support contact on Truebore’s page in the App Store or Google Play.',
  },
];

/** Included only in a build with an ad adapter. */
export const AD_POLICY_SECTION: PolicySection = {
  title: 'Ads',
  body: 'The free version shows ads from an ad provider, which receives information about your phone but none of your calculations. Ads are personalized only if you agree. With Pro, no ad is requested.',
};
