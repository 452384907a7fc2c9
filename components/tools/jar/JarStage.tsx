import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFreezable } from '@/components/projection/freeze';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { getJar, isJarFull } from '@/domains/tools/jar';
import { QUIET_MINUTE_MS } from '@/domains/tools/noiseMeasurement';
import { useNoiseStore } from '@/domains/tools/noiseSession';

import { Confetti } from '../Celebration';
import { useHasSession } from '../noise/ListenButton';
import { Stage, StageText } from '../Stage';
import { MarbleJar } from './MarbleJar';

function NextMarbleCountdown({ fontSize }: { fontSize: number }): ReactElement {
  const { t } = useTranslation('tools');
  const count = useFreezable(
    'secondsToNextMarble',
    useNoiseStore((state) => Math.ceil((QUIET_MINUTE_MS - state.measurement.quietMs) / 1000)),
  );
  return (
    <StageText variant="bodyStrong" size={fontSize} color="success">
      {t('jar.nextMarble', { count })}
    </StageText>
  );
}

export function JarStage({ groupId }: { groupId: string }): ReactElement {
  const { t } = useTranslation('tools');
  const jar = useFreezable('jar', useLiveQuery(getJar, groupId));
  const isFull = isJarFull(jar);
  const reward = jar.reward || (isFull ? t('jar.wellDone') : '');
  const hasSession = useFreezable('hasNoiseSession', useHasSession(groupId));
  return (
    <Stage>
      {(size) => {
        const jarHeight = Math.min(size.height * 0.84, size.width * 0.65);
        return (
          <>
            <View style={{ flexDirection: 'row', alignItems: 'center', gap: jarHeight * 0.05 }}>
              <MarbleJar jar={jar} height={jarHeight} />
              <View style={{ width: jarHeight * 0.58, gap: jarHeight * 0.04 }}>
                {isFull ? (
                  <StageText role="status" size={jarHeight * 0.12} color="success">
                    {t('jar.full')}
                  </StageText>
                ) : (
                  <View>
                    <StageText testID="marble-count" size={jarHeight * 0.27}>
                      {jar.marbleCount}
                    </StageText>
                    <StageText size={jarHeight * 0.058} color="textSecondary">
                      {t('jar.ofTarget', { count: jar.target })}
                    </StageText>
                  </View>
                )}
                {!!reward && (
                  <StageText size={jarHeight * 0.062} color="primaryText" numberOfLines={6}>
                    {reward}
                  </StageText>
                )}
                {hasSession && !isFull && <NextMarbleCountdown fontSize={jarHeight * 0.042} />}
              </View>
            </View>
            {isFull && <Confetti size={size} />}
          </>
        );
      }}
    </Stage>
  );
}
