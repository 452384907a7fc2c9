import type { ReactElement } from 'react';

import { Column, Text, useTheme } from '@/components/ui';
import type { Material } from '@/domains/units/schema';
import { spacing } from '@/tokens';

import { MaterialIcon } from './MaterialIcon';

/** What the class sees of a material that cannot be shown. */
export function TitleCard({ material }: { material: Material }): ReactElement {
  const { colors } = useTheme();
  return (
    <Column
      fill
      align="center"
      justify="center"
      gap="xl"
      style={{ padding: spacing.xxxl, backgroundColor: colors.background }}
    >
      <MaterialIcon kind={material.kind} size={88} />
      <Text variant="title" align="center">
        {material.title}
      </Text>
    </Column>
  );
}
