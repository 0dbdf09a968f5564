import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement, type ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from './src/App';
import { createDeviceServices } from './src/services/device';

void preventAutoHideAsync();

const services = createDeviceServices();

function Root(): ReactElement {
  const app = createElement(App, { services });
  return createElement(SafeAreaProvider, { initialMetrics: initialWindowMetrics }, app);
}

registerRootComponent(Root);
