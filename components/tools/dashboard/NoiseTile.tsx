import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Row, runAction, showError, Text, useWindowLayout } from '@/components/ui';
import { useServices } from '@/core/services';
import { startNoiseSession, stopNoiseSession, useNoiseStore } from '@/domains/tools/noiseSession';
import { radii, spacing } from '@/tokens';

import { NoiseBackground, NoiseMeter } from '../noise/NoiseMeter';
import { openTool } from '../openTool';
import { Stage } from '../Stage';

export function NoiseTile({ groupId }: { groupId: string | null }): ReactElement {
  const { t } = useTranslation('tools');
  const services = useServices();
  const { isTablet } = useWindowLayout();
  const isOff = useNoiseStore((state) => state.status === 'off');
  const sessionGroupId = useNoiseStore((state) => state.groupId);

  /** Without the permission, the full screen explains and asks for it. */
  async function startListening(): Promise<void> {
    if ((await services.microphone.getPermission()) === 'granted')
      startNoiseSession(services, groupId, showError);
    else openTool('noise', groupId);
  }

  return (
    <NoiseBackground style={styles.tile}>
      <Text role="heading" variant="heading" color="onPrimary">
        {t('name.noise')}
      </Text>
      <Stage>
        {({ width, height }) => <NoiseMeter width={width * 0.94} height={height * 0.94} />}
      </Stage>
      <Text variant="secondary" color="onPrimary">
        {t('noise.disclaimer')}
      </Text>
      <Row gap="sm" align="stretch">
        <Button
          isCompact
          fill={isTablet}
          variant="inverse"
          label={t(isOff ? 'noise.startShort' : 'noise.stopShort')}
          aria-label={t(isOff ? 'noise.startLabel' : 'noise.stopLabel')}
          style={styles.toggle}
          onPress={isOff ? () => runAction(startListening) : stopNoiseSession}
        />
        <Button
          isCompact
          fill
          variant="inverse"
          label={t('noise.showFullScreen')}
          onPress={() => openTool('noise', isOff ? groupId : sessionGroupId)}
        />
      </Row>
    </NoiseBackground>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  toggle: { minWidth: 96 },
});
