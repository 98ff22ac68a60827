import { toast } from 'burnt';
import * as StoreKit from 'expo-iap';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { pressButton } from '../../../test/press-button';
import { buildUser, renderApp } from '../../../test/render-app';
import { emitStorePurchase, resetStoreKit, STORE_PURCHASE } from '../../../test/store-kit';
import { createSyncHandler } from '../../../test/sync-handler';
import { createStoreSubscriptions } from './store-subscriptions';

jest.mock('expo-iap');
const storeKit = jest.mocked(StoreKit);
const handleVerification = jest.fn();

const TRIAL_LABEL = 'Start 2-week free trial';
const LEGAL_URLS = { terms: 'https://example.com/terms', privacy: 'https://example.com/privacy' };

beforeEach(() => {
  jest.clearAllMocks();
  resetStoreKit();
});

/** Renders the app with the real StoreKit wrapper and a server that accepts any transaction. */
async function renderWithStore(path = '/paywall') {
  let user = buildUser();
  handleVerification.mockImplementation(() => {
    user = { ...user, plan: 'premium', premiumUntil: '2100-01-01T00:00:00.000Z' };
    return user;
  });
  await renderApp({
    path,
    user,
    services: { subscriptions: createStoreSubscriptions(), legalUrls: LEGAL_URLS },
    apiHandlers: {
      'POST /sync': (request) => createSyncHandler({ user })(request),
      'POST /subscriptions/verify': ({ body }) => handleVerification(body),
    },
  });
  return user;
}

function waitForToast(title: string) {
  return waitFor(() => expect(toast).toHaveBeenCalledWith(expect.objectContaining({ title })));
}

describe('the Paywall', () => {
  test("shows the three terms at the store's prices", async () => {
    await renderWithStore();
    const [yearly, quarterly, monthly] = await screen.findAllByRole('radio');
    expect(yearly).toHaveTextContent(/Yearly.*Save 50%.*30 € a year/);
    expect(quarterly).toHaveTextContent(/Quarterly.*Save 20%.*12 € every 3 months/);
    expect(monthly).toHaveTextContent(/Monthly.*5 € a month/);
  });

  test('offers no trial to an ineligible store account', async () => {
    storeKit.isEligibleForIntroOfferIOS.mockResolvedValue(false);
    await renderWithStore();
    expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
  });

  test.each([
    ['Terms of Use', LEGAL_URLS.terms],
    ['Privacy Policy', LEGAL_URLS.privacy],
  ])('links to the %s', async (name, expectedUrl) => {
    await renderWithStore();
    await screen.findAllByRole('radio');
    fireEvent.press(screen.getByRole('link', { name }));
    expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
  });

  test('retries a store connection that failed', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    storeKit.initConnection.mockRejectedValue(new Error('Store unavailable'));
    await renderWithStore();
    await screen.findByText("Can't reach the App Store");

    resetStoreKit();
    await pressButton('Retry');

    expect(await screen.findAllByRole('radio')).toHaveLength(3);
  });

  test('offers a retry when the store times out', async () => {
    storeKit.fetchProducts.mockReturnValue(new Promise(() => {}));
    await renderWithStore();
    await screen.findByLabelText('Loading');
    await act(() => jest.advanceTimersByTimeAsync(15_000));
    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});

describe('a purchase', () => {
  test('names the selected product and the user', async () => {
    const user = await renderWithStore();
    fireEvent.press(await screen.findByRole('radio', { name: /Quarterly/ }));
    await pressButton(TRIAL_LABEL);
    await waitForToast('You have Premium');
    expect(storeKit.requestPurchase.mock.lastCall).toMatchObject([
      { request: { apple: { sku: 'quarterly', appAccountToken: user.id } } },
    ]);
  });

  test('is finished once the server has its signed transaction', async () => {
    await renderWithStore();
    await pressButton(TRIAL_LABEL);
    await waitForToast('You have Premium');
    expect(handleVerification).toHaveBeenCalledWith({ signedTransaction: 'signed-transaction' });
    expect(storeKit.finishTransaction).toHaveBeenCalledWith({
      purchase: STORE_PURCHASE,
      isConsumable: false,
    });
  });

  test('stays unfinished while the server is unreachable', async () => {
    await renderWithStore();
    handleVerification.mockRejectedValueOnce(new TypeError('Network request failed'));
    await pressButton(TRIAL_LABEL);
    await screen.findByText(/couldn't confirm your purchase/);
    expect(storeKit.finishTransaction).not.toHaveBeenCalled();
  });

  test('is not paid for again on a retry', async () => {
    await renderWithStore();
    handleVerification.mockRejectedValueOnce(new TypeError('Network request failed'));
    await pressButton(TRIAL_LABEL);
    await pressButton('Retry');
    await waitForToast('You have Premium');
    expect(storeKit.requestPurchase).toHaveBeenCalledTimes(1);
  });

  test('that the user cancels is not an error', async () => {
    storeKit.requestPurchase.mockRejectedValue({ code: StoreKit.ErrorCode.UserCancelled });
    expect(await createStoreSubscriptions().purchase('yearly', buildUser().id)).toEqual({
      status: 'cancelled',
    });
  });

  test('that the store rejects is explained', async () => {
    storeKit.requestPurchase.mockRejectedValue({ code: StoreKit.ErrorCode.NetworkError });
    await renderWithStore();
    await pressButton(TRIAL_LABEL);
    expect(await screen.findByText(/didn't go through/)).toBeOnTheScreen();
  });

  test('that is pending closes the Paywall when it is approved', async () => {
    storeKit.requestPurchase.mockRejectedValue({ code: StoreKit.ErrorCode.DeferredPayment });
    await renderWithStore();
    await pressButton(TRIAL_LABEL);
    await screen.findByText(/Waiting for approval/);

    act(emitStorePurchase);

    await waitFor(() => expect(screen).toHavePathname('/'));
  });

  test('that a crash interrupted is recorded at launch', async () => {
    storeKit.getAvailablePurchases.mockResolvedValue([STORE_PURCHASE]);
    await renderWithStore('/profile');
    expect(await screen.findByText(/Active through/)).toBeOnTheScreen();
  });
});

describe('Profile', () => {
  test('restores a subscription that the device did not have', async () => {
    storeKit.syncIOS.mockImplementationOnce(async () => {
      storeKit.getAvailablePurchases.mockResolvedValue([STORE_PURCHASE]);
      return true;
    });
    await renderWithStore('/profile');
    await pressButton('Restore purchases');
    expect(await screen.findByText(/Active through/)).toBeOnTheScreen();
  });

  test('says when there is nothing to restore', async () => {
    await renderWithStore('/profile');
    await pressButton('Restore purchases');
    await waitForToast('Nothing to restore');
  });

  test("opens Apple's subscription management", async () => {
    await renderWithStore('/profile');
    await pressButton('Manage subscription');
    await waitFor(() => expect(storeKit.showManageSubscriptionsIOS).toHaveBeenCalled());
  });
});
