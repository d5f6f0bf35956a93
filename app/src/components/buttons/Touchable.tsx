import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export type TouchableProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** Whatever can be tapped: it has a role, and shows that it is pressed or disabled. */
export const Touchable = ({ style, disabled, ...props }: TouchableProps) => (
  <Pressable
    role="button"
    disabled={disabled}
    style={({ pressed }) => [style, (pressed || disabled) && { opacity: 0.55 }]}
    {...props}
  />
);
