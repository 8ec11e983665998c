import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '@/store/hooks';

import { useMuteControl } from '../use-mute-control';
import { useSessionController } from '../use-session-controller';
import { RoundControl } from './RoundControl';

/** Resume replaces Mute during an interruption, when there is nothing to mute. */
export function SessionControls(): ReactElement {
  const controller = useSessionController();
  const isInterrupted = useAppSelector(({ session }) => session.isInterrupted);
  const { isMuted, buttonProps } = useMuteControl();
  return (
    <View style={styles.controls}>
      {isInterrupted ? (
        <RoundControl
          icon="play"
          label="Resume"
          variant="accent"
          onPress={() => controller.resume()}
        />
      ) : (
        <RoundControl variant={isMuted ? 'warning' : 'accent'} {...buttonProps} />
      )}
      <RoundControl
        icon="power"
        label="Disconnect"
        variant="neutral"
        onPress={() => controller.disconnect()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', justifyContent: 'center' },
});
