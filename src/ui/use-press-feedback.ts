import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ViewStyle } from 'react-native';
import {
  type AnimatedStyle,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { motion } from '@/theme/tokens';

interface PressFeedback {
  scaleStyle: AnimatedStyle<ViewStyle>;
  pressHandlers: Record<'onPressIn' | 'onPressOut' | 'onPress', () => void>;
}

/** Shrinks a control while it is held, and adds a light haptic to `onPress`. */
export function usePressFeedback(onPress: () => void): PressFeedback {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return {
    scaleStyle,
    pressHandlers: {
      onPressIn: () => scale.set(withTiming(motion.pressScale, { duration: motion.pressMs })),
      onPressOut: () => scale.set(withTiming(1, { duration: motion.pressMs })),
      onPress() {
        void impactAsync(ImpactFeedbackStyle.Light);
        onPress();
      },
    },
  };
}
