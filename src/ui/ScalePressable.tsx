import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { createAnimatedComponent } from 'react-native-reanimated';

import { usePressFeedback } from './use-press-feedback';

const TransformablePressable = createAnimatedComponent(Pressable);

interface ScalePressableProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

export function ScalePressable({
  style,
  onPress,
  ...pressableProps
}: ScalePressableProps): ReactElement {
  const { scaleStyle, pressHandlers } = usePressFeedback(onPress);
  return (
    <TransformablePressable
      role="button"
      style={[style, scaleStyle]}
      {...pressableProps}
      {...pressHandlers}
    />
  );
}
