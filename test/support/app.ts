import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { startApp } from '@/hooks/startApp';
import { setPlatformServices } from '@/platform/services';
import { createFakePhone } from '../../dev/fakes';
import { getUiTestApiUrl } from '../../dev/uiTestServer';
import { setConnected } from './connection';

export function createPhone() {
  return createFakePhone(getUiTestApiUrl());
}

/**
 * Starts the app at `path` on `phone`, signed in as `user` if one is given. Without a user the app
 * starts from what the phone has stored. Returns the phone and the router's `getPathname`.
 */
export async function renderApp({ user = null, path = '/', phone = createPhone() } = {}) {
  if (user) {
    await phone.tokenStorage.save(user.token);
    await AsyncStorage.setItem(
      'session',
      JSON.stringify({ state: { userId: user.userId }, version: 0 }),
    );
  }
  setPlatformServices(phone);
  void startApp();
  const { getPathname } = renderRouter('./app', { initialUrl: path });
  jest.useRealTimers();
  return { phone, getPathname };
}

/** Closes the app and starts it again from what `phone` has stored. */
export async function restartApp(phone, path = '/') {
  await screen.unmountAsync();
  return renderApp({ phone, path });
}

export function setAirplaneMode(phone, isEnabled) {
  setConnected(!isEnabled);
  phone.network.setConnected(!isEnabled);
}

/** Waits until AsyncStorage holds `text`. The query cache is written at most once a second. */
export function waitUntilStored(text) {
  return waitFor(async () => expect(await readStorage()).toContain(text));
}

export async function readStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

/** Waits for an enabled control and presses it. Of several, the last is in the topmost sheet. */
export async function press(name, role = 'button') {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  await fireEventAsync.press(controls.at(-1));
}

export async function fillIn(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

export async function submitSignIn({ email, password }) {
  await fillIn('Email', email);
  await fillIn('Password', password);
  await press('Sign in');
}
