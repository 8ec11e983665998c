import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { Provider as StoreProvider } from 'react-redux';

import { SessionEffects } from '@/features/player/components/SessionEffects';
import { SessionController } from '@/features/player/engine/session-controller';
import { SessionControllerContext } from '@/features/player/use-session-controller';
import { StorageErrorToast } from '@/features/settings/components/StorageErrorToast';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { Services } from '@/services/services';
import { ServicesContext } from '@/services/use-services';
import { createPersistentStore } from '@/store/persistence';
import { fontAssets } from '@/theme/font-assets';
import { paperTheme } from '@/theme/library-themes';
import { colors } from '@/theme/tokens';
import { renderGlyph } from '@/ui/Icon';

const paperSettings = { icon: renderGlyph };

export function App({ services }: { services: Services }): ReactElement | null {
  const [store] = useState(() => createPersistentStore(services));
  const [controller] = useState(() => new SessionController(services, store));
  const [areFontsLoaded, fontError] = useFonts(fontAssets);

  // The cleanup ends the session: Android keeps playing after the app is swiped away.
  useEffect(() => controller.subscribeToDevice(), [controller]);

  // The splash screen stays until the navigator renders. After a font error, system fonts are used.
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView style={styles.root}>
      <StoreProvider store={store}>
        <ServicesContext value={services}>
          <SessionControllerContext value={controller}>
            <PaperProvider theme={paperTheme} settings={paperSettings}>
              <StatusBar style="light" />
              <RootNavigator />
              <SessionEffects />
              <StorageErrorToast />
            </PaperProvider>
          </SessionControllerContext>
        </ServicesContext>
      </StoreProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
