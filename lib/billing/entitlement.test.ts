import { createPurchased, type EntitlementStatus } from './billing';
import { applyEntitlementStatus, NO_ENTITLEMENT, type Entitlement } from './entitlement';

const PURCHASED = createPurchased('transaction-1');
const ABSENT = { status: 'absent' } as const;
const PRO = applyEntitlementStatus(NO_ENTITLEMENT, PURCHASED, createDate(0));
const PRO_ABSENT_ONCE = applyEntitlementStatus(PRO, ABSENT, createDate(0));

function createDate(offsetHours: number): Date {
  return new Date(Date.UTC(2027, 0, 10) + offsetHours * 3_600_000);
}

it('records a purchase with the time of the check', () => {
  expect(PRO).toEqual<Entitlement>({
    productId: 'truebore_pro',
    purchased: true,
    transactionId: 'transaction-1',
    proCheckedAt: '2027-01-10T00:00:00.000Z',
    absentSince: null,
  });
});

it('keeps Pro on an unknown status, regardless of absentSince', () => {
  const next = applyEntitlementStatus(PRO_ABSENT_ONCE, { status: 'unknown' }, createDate(9_000));
  expect(next).toBe(PRO_ABSENT_ONCE);
});

it.each(['unknown', 'revoked', 'absent'] as const)(
  'leaves a free user unchanged on %s',
  (status) => {
    expect(applyEntitlementStatus(NO_ENTITLEMENT, { status }, createDate(0))).toBe(NO_ENTITLEMENT);
  },
);

it('removes Pro immediately on a revocation', () => {
  const next = applyEntitlementStatus(PRO, { status: 'revoked' }, createDate(1));
  expect(next).toMatchObject({ purchased: false, transactionId: null });
});

it.each([
  ['removes Pro when the cached transaction is revoked', 'transaction-1', false],
  ['keeps a repurchase when only an earlier transaction is revoked', 'transaction-0', true],
])('%s', (_description, transactionId, expected) => {
  const status: EntitlementStatus = { status: 'revoked', transactionIds: [transactionId] };
  expect(applyEntitlementStatus(PRO, status, createDate(1)).purchased).toBe(expected);
});

it('keeps Pro on the first absence, regardless of proCheckedAt', () => {
  expect(applyEntitlementStatus(PRO, ABSENT, createDate(9_000)).purchased).toBe(true);
});

it('ignores a second absence within 24 hours', () => {
  expect(applyEntitlementStatus(PRO_ABSENT_ONCE, ABSENT, createDate(23.99))).toBe(PRO_ABSENT_ONCE);
});

it('removes Pro on a second absence after 24 hours', () => {
  expect(applyEntitlementStatus(PRO_ABSENT_ONCE, ABSENT, createDate(24)).purchased).toBe(false);
});

it('discards an absence once the store confirms the purchase', () => {
  const confirmed = applyEntitlementStatus(PRO_ABSENT_ONCE, PURCHASED, createDate(1));
  expect(applyEntitlementStatus(confirmed, ABSENT, createDate(48)).purchased).toBe(true);
});

it.each(['2030-01-01T00:00:00.000Z', 'invalid'])(
  'restarts the 24 hours when absentSince is %s',
  (absentSince) => {
    expect(applyEntitlementStatus({ ...PRO, absentSince }, ABSENT, createDate(0))).toEqual(
      PRO_ABSENT_ONCE,
    );
  },
);
