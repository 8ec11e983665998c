import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { type StorageError, storageErrorCleared } from '@/store/storage-slice';
import { spacing } from '@/theme/tokens';
import { Toast } from '@/ui/Toast';

const MESSAGES: Record<StorageError, string> = {
  load_failed: "Couldn't open your saved computers, so changes won't be kept. Restart Foldback.",
  save_failed: "Couldn't save your changes. Free up some space on this phone.",
};

export function StorageErrorToast(): ReactElement | null {
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const error = useAppSelector((state) => state.storage.error);
  if (!error) return null;

  return (
    <View style={[styles.overlay, { top: insets.top + spacing.sm }]}>
      <Toast
        message={MESSAGES[error]}
        isVisible
        hasCloseButton
        onDismiss={() => dispatch(storageErrorCleared())}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: spacing.md, right: spacing.md },
});
