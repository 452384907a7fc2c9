import type { ReactElement } from 'react';

import { Column, type StackProps } from '@/components/ui';

import { useAreControlsHidden } from './useProjection';

/** Hides its children, without unmounting them, while the class watches this device's own screen. */
export function TeacherControls({ style, ...props }: StackProps): ReactElement {
  const isHidden = useAreControlsHidden();
  return <Column style={[style, isHidden && { display: 'none' }]} {...props} />;
}
