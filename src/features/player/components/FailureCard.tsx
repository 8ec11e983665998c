import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';

import { FAILURE_TEXTS } from '../failure-texts';
import type { SessionError } from '../session-slice';

export function FailureCard({ error }: { error: SessionError }): ReactElement {
  const { message, suggestions } = FAILURE_TEXTS[error];
  return (
    <Card isPadded>
      <AppText variant="heading">{message}</AppText>
      {suggestions.map((suggestion) => (
        <View key={suggestion} style={styles.suggestion}>
          <Icon name="checkmark-circle-outline" color="onSurfaceMuted" size={18} />
          <AppText variant="caption" color="onSurfaceVariant" style={styles.suggestionText}>
            {suggestion}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  suggestion: { flexDirection: 'row', gap: spacing.sm },
  suggestionText: { flex: 1 },
});
