import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { useAnnouncement } from './use-announcement';

export function FieldError({ message, hint }: { message: string; hint: string }): ReactElement {
  useAnnouncement(`${message}. ${hint}`);
  return (
    <View style={styles.error}>
      <Icon name="alert-circle" color="error" size={16} />
      <AppText variant="captionStrong" color="error" style={styles.message}>
        {message}
      </AppText>
      <AppText variant="caption" color="onSurfaceVariant">
        {hint}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
  message: { marginRight: spacing.xs },
});
