import iconFont from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { registerRootComponent } from 'expo';
import { loadAsync } from 'expo-font';
import boldFont from '../fonts/Inter-Bold.ttf';
import mediumFont from '../fonts/Inter-Medium.ttf';
import regularFont from '../fonts/Inter-Regular.ttf';
import semiBoldFont from '../fonts/Inter-SemiBold.ttf';
import { App } from '../src/App';
import { FONT_FAMILIES } from '../src/theme';
import { createBrowserAdapters } from './adapters/createBrowserAdapters';
import { runQueuedCommand } from './commands';

const FONT_SOURCES = {
  [FONT_FAMILIES.regular]: regularFont,
  [FONT_FAMILIES.medium]: mediumFont,
  [FONT_FAMILIES.semiBold]: semiBoldFont,
  [FONT_FAMILIES.bold]: boldFont,
  MaterialDesignIcons: iconFont,
};

/** Only one tab can open the database. The lock is held until this page closes. */
function waitForDatabaseLock() {
  const timer = setTimeout(() => {
    document.querySelector('#root').textContent =
      'The preview is open in another tab. Close that tab to continue here.';
  }, 1500);
  return new Promise(resolve => {
    navigator.locks.request('database', () => {
      clearTimeout(timer);
      resolve();
      return new Promise(() => {});
    });
  });
}

async function startPreview() {
  await Promise.all([waitForDatabaseLock(), loadAsync(FONT_SOURCES)]);
  const adapters = createBrowserAdapters();
  await runQueuedCommand(adapters).catch(error => alert(error.message));
  performance.mark('appStart');
  registerRootComponent(() => <App adapters={adapters} />);
}

startPreview();
