import IconMinimize from '@tabler/icons-react-native/IconMinimize';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ColorSchemeContext, IconButton } from '@/components/ui';
import { stopProjecting } from '@/domains/projection/audienceStore';
import { spacing } from '@/tokens';

import { useAreControlsHidden } from './useProjection';

/** The one faint control that remains while projecting on a mirrored screen. */
export function ShowControlsButton(): ReactElement | null {
  const { t } = useTranslation('projection');
  const insets = useSafeAreaInsets();
  if (!useAreControlsHidden()) return null;
  // A dark button would vanish against the black margins of the picture.
  return (
    <ColorSchemeContext value="light">
      <IconButton
        variant="outlined"
        icon={IconMinimize}
        label={t('showControls')}
        onPress={stopProjecting}
        style={{
          position: 'absolute',
          right: insets.right + spacing.sm,
          bottom: insets.bottom + spacing.sm,
          opacity: 0.6,
        }}
      />
    </ColorSchemeContext>
  );
}
