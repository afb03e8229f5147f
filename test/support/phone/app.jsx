/** Drives the real App as a user would. */
import { fireEvent, render, screen } from '@testing-library/react-native';
import { getAuth, signInWithEmailAndPassword } from 'firebase/auth';
import { Linking, Platform } from 'react-native';
import { App } from '../../../App';
import { createFakeServices } from './fakeServices';

/** Starts the app, signed in as user when one is given, opened by url when one is given. */
export async function renderApp({ user, url = null, services = createFakeServices() } = {}) {
  if (user) await signInWithEmailAndPassword(getAuth(), user.email, user.password);
  Linking.getInitialURL.mockResolvedValue(url);
  render(<App services={services} />);
  return services;
}

/** Starts the app on a tab of a site's detail screen. */
export function openSite(user, { siteId }, tab = 'live') {
  return renderApp({ user, url: `mastwatch://sites/${siteId}?tab=${tab}` });
}

/** Sends the app to the background, ends it, and starts it again on the same phone. */
export async function restartApp(services, { url } = {}) {
  services.appState.setValue(false);
  await new Promise(setImmediate);
  screen.unmount();
  await renderApp({ services, url });
}

/** Waits for an enabled control with this accessible name, and presses it. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function openTab(name) {
  fireEvent.press(await screen.findByLabelText(`${name} tab`));
}

/** valuesByLabel maps each field's label to the text to type. */
export async function fillFields(valuesByLabel) {
  for (const [label, text] of Object.entries(valuesByLabel)) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
  }
}

/** Chooses an option in an open PickerSheet. */
export async function choosePickerOption(label) {
  if (Platform.OS !== 'ios') return pressControl(label, 'radio');
  const wheel = await screen.findByTestId('picker-wheel');
  fireEvent(
    wheel,
    'valueChange',
    wheel.props.items.findIndex((item) => item.label === label),
  );
  return pressControl('Done');
}

/** Chooses a YYYY-MM-DD date in an open DatePickerSheet. */
export async function chooseDate(date) {
  const calendar = await screen.findByTestId('calendar');
  if (Platform.OS === 'android') return fireEvent(calendar, 'select', date);
  fireEvent(calendar, 'change', date);
  return pressControl('Done');
}
