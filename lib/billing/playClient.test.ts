import type { PlayPurchase } from '../modules/store-billing/playModule';
import { createPlayClient } from './playClient';

function createTestClient(overrides: Partial<PlayPurchase> = {}, licenseKey = 'license-key') {
  const purchase: PlayPurchase = {
    productIds: ['truebore_pro'],
    purchaseToken: 'token-1',
    purchaseState: 1,
    isAcknowledged: false,
    originalJson: '{"purchaseToken":"token-1"}',
    signature: 'valid',
    ...overrides,
  };
  const nativeModule = {
    startConnection: jest.fn().mockResolvedValue(0),
    queryPrice: jest.fn().mockResolvedValue('$4.99'),
    launchBillingFlow: jest.fn(),
    queryPurchases: jest.fn().mockResolvedValue({ responseCode: 0, purchases: [purchase] }),
    acknowledgePurchase: jest.fn().mockResolvedValue(0),
    hasValidatedNetwork: jest.fn().mockResolvedValue(true),
    verifySignature: jest.fn(() => purchase.signature === 'valid'),
    addListener: jest.fn(),
  };
  const client = createPlayClient(nativeModule, licenseKey);
  async function queryAndRunTimers() {
    await client.queryOwnership();
    await jest.runAllTimersAsync();
  }
  return { nativeModule, client, queryAndRunTimers };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('connection', () => {
  it('is shared by concurrent queries', async () => {
    const { nativeModule, client } = createTestClient({ isAcknowledged: true });
    await Promise.all([client.queryProduct(), client.queryOwnership()]);
    expect(nativeModule.startConnection).toHaveBeenCalledTimes(1);
  });

  it('is retried after a failure', async () => {
    const { nativeModule, client } = createTestClient();
    nativeModule.startConnection.mockResolvedValueOnce(2);
    await expect(client.queryProduct()).rejects.toThrow('responseCode 2');
    await jest.advanceTimersByTimeAsync(0);
    expect(await client.queryProduct()).toMatchObject({ priceString: '$4.99' });
  });

  it('is retried after an attempt that never settles', async () => {
    const { nativeModule, client } = createTestClient();
    nativeModule.startConnection.mockReturnValueOnce(new Promise(() => {}));
    void client.queryProduct();
    await jest.advanceTimersByTimeAsync(15_000);
    expect(await client.queryProduct()).toMatchObject({ priceString: '$4.99' });
  });
});

describe('acknowledgment', () => {
  it('is sent once for a purchase that a query finds', async () => {
    const { nativeModule, queryAndRunTimers } = createTestClient();
    await queryAndRunTimers();
    expect(nativeModule.acknowledgePurchase.mock.calls).toEqual([['token-1']]);
  });

  it.each([{ isAcknowledged: true }, { purchaseState: 2 }, { signature: 'invalid' }])(
    'is skipped for %j',
    async (overrides) => {
      const { nativeModule, queryAndRunTimers } = createTestClient(overrides);
      await queryAndRunTimers();
      expect(nativeModule.acknowledgePurchase).not.toHaveBeenCalled();
    },
  );

  it('is retried three times while it fails', async () => {
    const { nativeModule, queryAndRunTimers } = createTestClient();
    nativeModule.acknowledgePurchase.mockResolvedValue(12);
    await queryAndRunTimers();
    expect(nativeModule.acknowledgePurchase).toHaveBeenCalledTimes(4);
  });

  it('is retried after a request that never settles', async () => {
    const { nativeModule, queryAndRunTimers } = createTestClient();
    nativeModule.acknowledgePurchase.mockReturnValueOnce(new Promise(() => {}));
    await queryAndRunTimers();
    expect(nativeModule.acknowledgePurchase).toHaveBeenCalledTimes(2);
  });

  it('is sent again by the next query after the retries are exhausted', async () => {
    const { nativeModule, queryAndRunTimers } = createTestClient();
    nativeModule.acknowledgePurchase.mockRejectedValue(new Error('Native failure'));
    await queryAndRunTimers();
    nativeModule.acknowledgePurchase.mockReset().mockResolvedValue(0);
    await queryAndRunTimers();
    expect(nativeModule.acknowledgePurchase).toHaveBeenCalledTimes(1);
  });
});

describe('signature verification', () => {
  it('checks the original JSON against the license key', async () => {
    const { nativeModule, client } = createTestClient();
    await client.queryOwnership();
    expect(nativeModule.verifySignature).toHaveBeenCalledWith(
      'license-key',
      '{"purchaseToken":"token-1"}',
      'valid',
    );
  });

  it('is disabled without a license key', async () => {
    const { client } = createTestClient({ signature: 'invalid' }, '');
    expect(await client.queryOwnership()).toMatchObject({ status: 'purchased' });
  });
});
