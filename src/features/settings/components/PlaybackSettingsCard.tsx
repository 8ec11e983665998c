import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BufferSelector } from '@/features/player/components/BufferSelector';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { colors, spacing } from '@/theme/tokens';
import { AppText } from '@/ui/AppText';
import { Card, CardDivider } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';
import { Toggle } from '@/ui/Toggle';

import { defaultBufferChanged, keepAwakeChanged } from '../preferences-slice';

const DEFAULT_BUFFER_LABEL = 'Default buffer';
const KEEP_AWAKE_LABEL = 'Keep screen awake while playing';

export function PlaybackSettingsCard(): ReactElement {
  const dispatch = useAppDispatch();
  const { defaultBufferMs, keepAwake } = useAppSelector((state) => state.preferences);
  return (
    <Card>
      <View style={styles.bufferSetting}>
        <AppText variant="label">{DEFAULT_BUFFER_LABEL}</AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          More buffer means fewer dropouts and more delay.
        </AppText>
        <BufferSelector
          label={DEFAULT_BUFFER_LABEL}
          selectedBufferMs={defaultBufferMs}
          style={styles.bufferSelector}
          onSelect={(bufferMs) => dispatch(defaultBufferChanged(bufferMs))}
        />
      </View>
      <CardDivider />
      <ListRow
        icon="sunny-outline"
        title={KEEP_AWAKE_LABEL}
        accessory={
          <Toggle
            label={KEEP_AWAKE_LABEL}
            isChecked={keepAwake}
            onChange={(isChecked) => dispatch(keepAwakeChanged(isChecked))}
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  bufferSetting: { gap: spacing.xxs, padding: spacing.lg },
  bufferSelector: { marginTop: spacing.md, backgroundColor: colors.background },
});
