// Shows the phone's screens in a browser, with fakes in place of the device.
import '@expo/metro-runtime';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { createRoot } from '@/createRoot';
import { apiUrl } from '@/platform/apiUrl';
import { createFakePhone, type FakePhone } from '../fakes';

const TOKEN_KEY = 'previewToken';

const phone: FakePhone = {
  ...createFakePhone(apiUrl),
  tokenStorage: {
    load: () => AsyncStorage.getItem(TOKEN_KEY),
    save: (token) => AsyncStorage.setItem(TOKEN_KEY, token),
    clear: () => AsyncStorage.removeItem(TOKEN_KEY),
  },
};

// The browser console and the screenshot scenes control the fakes through this global.
globalThis.fakePhone = phone;

declare global {
  var fakePhone: FakePhone;
}

registerRootComponent(createRoot(phone, require.context('../../app')));
