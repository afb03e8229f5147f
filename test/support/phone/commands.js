/** Steps that the command screen tests share. */
import { screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { pressControl, renderApp } from './app';

const getRealNow = Date.now;
const realFetch = globalThis.fetch;

/** Starts the app as user and opens an asset of site. Returns the services. */
export async function openAsset(user, site, assetName = 'Generator 1') {
  const services = await renderApp({ user, url: `mastwatch://sites/${site.siteId}` });
  await pressControl(new RegExp(`^${assetName},`));
  await screen.findByText('Command history');
  return services;
}

export function findHoldButton() {
  return screen.findByRole('button', { name: 'Hold to confirm', disabled: false });
}

/** Completes the long press, whose duration the native gesture handler measures. */
export async function holdToConfirm() {
  await findHoldButton();
  fireGestureHandler(getByGestureTestId('hold-to-confirm'));
}

/** Sets the phone's clock offsetMs away from the real time, until restorePhone. */
export function shiftPhoneClock(offsetMs) {
  Date.now = () => getRealNow() + offsetMs;
}

/** Moves the phone's clock and getServerTime's answers forward together, until restorePhone. */
export function skipTime(durationMs) {
  const previousFetch = globalThis.fetch;
  shiftPhoneClock(durationMs);
  globalThis.fetch = async (input, init) =>
    String(input).endsWith('/getServerTime')
      ? Response.json({ result: { serverTimeMs: Date.now() } })
      : previousFetch(input, init);
}

/**
 * Passes each sendCommand request to handleRequest(forwardRequest), until restorePhone. Like
 * fetch, handleRequest resolves to the response or rejects.
 */
export function interceptSendCommand(handleRequest) {
  globalThis.fetch = (input, init) => {
    const forwardRequest = () => realFetch(input, init);
    return String(input).endsWith('/sendCommand')
      ? handleRequest(forwardRequest)
      : forwardRequest();
  };
}

export function restorePhone() {
  Date.now = getRealNow;
  globalThis.fetch = realFetch;
}
