import { screen, waitFor } from '@testing-library/react-native';
import { createAdmin, createEquippedSite } from '../support/fixtures';
import { pressControl, renderApp, restartApp } from '../support/phone/app';
import { findHoldButton } from '../support/phone/commands';

const UPDATING_BANNER = /^Updating — data as of .*\d\d:\d\d$/;

let releaseFleetSync;

/** Holds the counts with which a fleet sync starts. Returns the release function. */
function holdFleetSync() {
  const realFetch = globalThis.fetch;
  const heldRequests = [];
  globalThis.fetch = async (url, options) => {
    if (String(url).includes(':runAggregationQuery')) {
      await new Promise((resolve) => heldRequests.push(resolve));
    }
    return realFetch(url, options);
  };
  return () => {
    globalThis.fetch = realFetch;
    heldRequests.forEach((releaseRequest) => releaseRequest());
  };
}

/** The site is cached as offline, and reports just before the app launches again. */
beforeEach(async () => {
  const admin = await createAdmin();
  const site = await createEquippedSite(admin);
  const services = await renderApp({ user: admin });
  await screen.findByRole('button', { name: '1 offline' });
  services.network.setValue(false);
  await screen.findByText(/^Offline — data as of/);
  await site.gateway.reportValues({ 'DG-1': { run_state: 0, fuel_pct: 60 } });

  releaseFleetSync = holdFleetSync();
  await restartApp(services, { url: `mastwatch://sites/${site.siteId}` });
  services.network.setValue(true);
  await screen.findByText(UPDATING_BANNER);
});

afterEach(() => releaseFleetSync());

test('the Updating banner ends with the sync', async () => {
  releaseFleetSync();

  await waitFor(() => expect(screen.queryByText(UPDATING_BANNER)).not.toBeOnTheScreen());
});

test('a cached offline status does not block a command', async () => {
  await pressControl(/^Generator 1,/);
  await pressControl('Start');

  expect(await findHoldButton()).toBeOnTheScreen();
});
