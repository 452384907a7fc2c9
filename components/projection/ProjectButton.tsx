import IconCast from '@tabler/icons-react-native/IconCast';
import IconCastOff from '@tabler/icons-react-native/IconCastOff';
import IconScreenShareOff from '@tabler/icons-react-native/IconScreenShareOff';
import IconSnowflake from '@tabler/icons-react-native/IconSnowflake';
import IconZoomScan from '@tabler/icons-react-native/IconZoomScan';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ConfirmSheet,
  IconButton,
  MenuButton,
  Row,
  useTheme,
  useWindowLayout,
} from '@/components/ui';
import { useDisplayStore, useProjectionMode } from '@/core/projectionMode';
import { useKeepAwake } from '@/core/useKeepAwake';
import * as audience from '@/domains/projection/audienceStore';

import { useOfferedContent } from './useProjection';

function StartButton(): ReactElement {
  const { t } = useTranslation('projection');
  const mode = useProjectionMode();
  const [isExplaining, setIsExplaining] = useState(false);
  function projectOnDevice(): void {
    useDisplayStore.setState({ isMirroringForced: true });
    audience.startProjecting();
  }
  return (
    <>
      <IconButton
        icon={IconCast}
        label={t('project')}
        onPress={mode === 'none' ? () => setIsExplaining(true) : audience.startProjecting}
      />
      {isExplaining && (
        <ConfirmSheet
          title={t('noDisplay.title')}
          message={t('noDisplay.message')}
          confirmLabel={t('noDisplay.confirm')}
          onConfirm={projectOnDevice}
          onClose={() => setIsExplaining(false)}
        />
      )}
    </>
  );
}

/** Blank and Freeze, one tap each. */
export function PictureToggles(): ReactElement {
  const { t } = useTranslation('projection');
  const isBlank = audience.useAudienceStore((state) => state.isBlank);
  const isFrozen = audience.useAudienceStore((state) => state.frozenPicture !== null);
  return (
    <>
      <IconButton
        icon={IconScreenShareOff}
        label={t('blank')}
        isSelected={isBlank}
        onPress={audience.toggleBlank}
      />
      <IconButton
        icon={IconSnowflake}
        label={t('freeze')}
        isSelected={isFrozen}
        onPress={audience.toggleFreeze}
      />
    </>
  );
}

interface ProjectionControlsProps {
  /** False where `ClassBar` holds Blank and Freeze. */
  hasToggles: boolean;
}

function ProjectingControls({ hasToggles }: ProjectionControlsProps): ReactElement {
  const { t } = useTranslation('projection');
  const { colors } = useTheme();
  const isFollowingZoom = audience.useAudienceStore((state) => state.isFollowingZoom);
  return (
    <Row>
      {hasToggles && <PictureToggles />}
      <MenuButton
        icon={IconCast}
        iconColor={colors.success}
        label={t('status.live')}
        items={[
          {
            label: t('followZoom'),
            icon: IconZoomScan,
            isSelected: isFollowingZoom,
            onPress: audience.toggleFollowZoom,
          },
          { label: t('stop'), icon: IconCastOff, onPress: audience.stopProjecting },
        ]}
      />
    </Row>
  );
}

/** Starts projecting and, while projecting, holds the projector's controls. */
export function ProjectionControls(props: ProjectionControlsProps): ReactElement {
  const isProjecting = audience.useAudienceStore((state) => state.isProjecting);
  const hasAudience = useProjectionMode() !== 'none';
  useKeepAwake(isProjecting && hasAudience);
  return isProjecting && hasAudience ? <ProjectingControls {...props} /> : <StartButton />;
}

/** The projection controls of a screen, which offers `content` to the audience while it is focused. */
export function ProjectButton({ content }: { content: audience.AudienceContent }): ReactElement {
  useOfferedContent(content);
  return <ProjectionControls hasToggles={useWindowLayout().isTablet} />;
}
