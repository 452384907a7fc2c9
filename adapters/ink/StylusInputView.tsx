import type { ReactElement } from 'react';

import type { StylusInputViewProps } from '@/core/ports/ink';
import { NativeStylusInputView } from '@/modules/stylus-input';

export function StylusInputView({
  onSamples,
  onDoubleTap,
  onWheel,
  ...props
}: StylusInputViewProps): ReactElement {
  return (
    <NativeStylusInputView
      onStylusSamples={({ nativeEvent }) => onSamples(nativeEvent.samples)}
      onStylusDoubleTap={onDoubleTap}
      onMouseWheel={({ nativeEvent }) => onWheel(nativeEvent)}
      {...props}
    />
  );
}
