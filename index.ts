import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/App';
import { createNativeServices } from '@/native/native-services';

void preventAutoHideAsync();
const services = createNativeServices();

registerRootComponent(() =>
  createElement(
    SafeAreaProvider,
    { initialMetrics: initialWindowMetrics },
    createElement(App, { services }),
  ),
);
