import IconFileTypePdf from '@tabler/icons-react-native/IconFileTypePdf';
import IconLink from '@tabler/icons-react-native/IconLink';
import IconMovie from '@tabler/icons-react-native/IconMovie';
import IconNote from '@tabler/icons-react-native/IconNote';
import IconNotebook from '@tabler/icons-react-native/IconNotebook';
import IconPhoto from '@tabler/icons-react-native/IconPhoto';
import IconPresentation from '@tabler/icons-react-native/IconPresentation';
import type { ReactElement } from 'react';

import { IconTile, type Icon } from '@/components/ui';
import type { MaterialKind } from '@/domains/units/schema';
import type { AccentName } from '@/tokens';

export const materialVisuals: Record<MaterialKind, { icon: Icon; accent: AccentName }> = {
  pdf: { icon: IconFileTypePdf, accent: 'rose' },
  slides: { icon: IconPresentation, accent: 'amber' },
  link: { icon: IconLink, accent: 'cyan' },
  note: { icon: IconNote, accent: 'green' },
  notebook: { icon: IconNotebook, accent: 'blue' },
  image: { icon: IconPhoto, accent: 'violet' },
  video: { icon: IconMovie, accent: 'indigo' },
};

export function MaterialIcon({ kind, size }: { kind: MaterialKind; size?: number }): ReactElement {
  return <IconTile {...materialVisuals[kind]} size={size} />;
}
