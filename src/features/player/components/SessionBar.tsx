import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '@/store/hooks';
import { applyOpacity, colors, shadows, sizes, spacing } from '@/theme/tokens';
import { AppText } from '@/ui/AppText';
import { BrandMark } from '@/ui/BrandMark';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { ScalePressable } from '@/ui/ScalePressable';

import { selectSessionState, selectStateSummary } from '../selectors';
import { STATE_APPEARANCES } from '../state-appearances';
import { useMuteControl } from '../use-mute-control';
import { useSessionController } from '../use-session-controller';

const STATE_ICON_SIZE = 32;

function StateActionButton(): ReactElement {
  const controller = useSessionController();
  const state = useAppSelector(selectSessionState);
  const isInterrupted = useAppSelector(({ session }) => session.isInterrupted);
  const { isMuted, buttonProps } = useMuteControl();
  if (state === 'failed') {
    return <IconButton icon="refresh" label="Retry" onPress={() => controller.retry()} />;
  }
  if (isInterrupted) {
    return <IconButton icon="play" label="Resume" onPress={() => controller.resume()} />;
  }
  return <IconButton color={isMuted ? 'warning' : 'onSurface'} {...buttonProps} />;
}

/** The compact player above the tabs. */
export function SessionBar(): ReactElement | null {
  const controller = useSessionController();
  const navigation = useNavigation();
  const state = useAppSelector(selectSessionState);
  const summary = useAppSelector(selectStateSummary);
  const hostName = useAppSelector(({ session }) => session.target?.name);
  const delayMs = useAppSelector(({ session }) => session.delayMs);
  if (state === 'idle') return null;

  const { icon, color } = STATE_APPEARANCES[state];
  const isPlaying = state === 'playing';
  return (
    <Card style={[styles.bar, { borderColor: applyOpacity(color, 'border') }]}>
      <LinearGradient
        colors={[applyOpacity(color, 'fill'), applyOpacity(color, 'none')]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={StyleSheet.absoluteFill}
      />
      <ScalePressable
        aria-label={`Open player: ${hostName}, ${summary}`}
        style={styles.summary}
        onPress={() => navigation.navigate('Player')}
      >
        {isPlaying ? (
          <BrandMark size={STATE_ICON_SIZE} />
        ) : (
          <Icon name={icon} color={color} size={STATE_ICON_SIZE} />
        )}
        <View style={styles.text}>
          <AppText variant="heading" numberOfLines={1} isFontScaleLimited>
            {hostName}
          </AppText>
          <AppText variant="caption" color={color} numberOfLines={2} isFontScaleLimited>
            {isPlaying ? `${summary} · ${delayMs} ms` : summary}
          </AppText>
        </View>
      </ScalePressable>
      <StateActionButton />
      <IconButton icon="power" label="Disconnect" onPress={() => controller.disconnect()} />
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.floating,
  },
  summary: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1 },
});
