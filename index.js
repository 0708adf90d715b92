import { registerRootComponent } from 'expo';
import { createNativeAdapters } from './src/adapters/createNativeAdapters';
import { App } from './src/App';

const adapters = createNativeAdapters();

function PhoneApp() {
  return <App adapters={adapters} />;
}

registerRootComponent(PhoneApp);
