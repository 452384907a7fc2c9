import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { Touchable } from '@/components/ui';

interface OptionalTouchableProps extends Pick<ViewProps, 'style' | 'children'> {
  label?: string;
  onPress: (() => void) | undefined;
}

/** A button when it has `onPress`, and otherwise a plain view that is not dimmed. */
export function OptionalTouchable({
  label,
  onPress,
  ...props
}: OptionalTouchableProps): ReactElement {
  return onPress ? (
    <Touchable aria-label={label} onPress={onPress} {...props} />
  ) : (
    <View {...props} />
  );
}
