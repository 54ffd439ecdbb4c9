import { requireOptionalNativeModule } from 'expo';

import { createStoreBilling } from './storeBilling';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));

function linkNativeModules(modulesByName: Record<string, unknown>) {
  jest
    .mocked(requireOptionalNativeModule)
    .mockImplementation((moduleName) => modulesByName[moduleName] ?? null);
}

describe.each([
  ['AppStoreBilling', 'onTransactionUpdated'],
  ['PlayBilling', 'onPurchasesUpdated'],
])('with the %s module', (moduleName, eventName) => {
  const nativeModule = {
    startConnection: async () => 0,
    queryPrice: async () => '£4.49',
    addListener: jest.fn(),
  };

  beforeEach(() => {
    nativeModule.addListener.mockClear();
    linkNativeModules({ [moduleName]: nativeModule });
  });

  it('reads the price from the module', async () => {
    expect(await createStoreBilling().getProduct()).toMatchObject({ priceString: '£4.49' });
  });

  it(`subscribes to ${eventName} before any query`, () => {
    createStoreBilling();
    expect(nativeModule.addListener).toHaveBeenCalledWith(eventName, expect.any(Function));
  });
});

describe('without a native module', () => {
  beforeEach(() => linkNativeModules({}));

  it('rejects getProduct as unavailable', async () => {
    await expect(createStoreBilling().getProduct()).rejects.toThrow('unavailable');
  });

  it.each([
    ['buy', 'unavailable'],
    ['restore', 'unavailable'],
    ['getEntitlement', 'unknown'],
  ] as const)('resolves %s to %s', async (method, status) => {
    expect(await createStoreBilling()[method]()).toEqual({ status });
  });
});
