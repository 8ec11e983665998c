import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { AppText } from './AppText';

export function CenteredMessage({ title, body }: { title: string; body: string }): ReactElement {
  return (
    <View style={styles.message}>
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      <AppText variant="body" color="onSurfaceVariant" isCentered>
        {body}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { gap: spacing.xs, paddingHorizontal: spacing.xl },
});
