import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { PRESSED_OPACITY, sizes } from '../theme';

interface TouchableProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a full touch target and pressed feedback. */
export function Touchable({ style, ...pressableProps }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
        style,
        pressed && { opacity: PRESSED_OPACITY },
      ]}
      {...pressableProps}
    />
  );
}
