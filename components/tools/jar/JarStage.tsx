import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLiveQuery } from '@/core/db/useLiveQuery';
import { getJar, isJarFull, type Jar } from '@/domains/tools/jar';
import { QUIET_MINUTE_MS } from '@/domains/tools/noiseMeasurement';
import { useNoiseStore } from '@/domains/tools/noiseSession';

import { Celebration } from '../Celebration';
import { useHasSession } from '../noise/ListenButton';
import { Stage, StageText, type StageSize } from '../Stage';
import { MarbleJar } from './MarbleJar';

export function JarCelebration({ jar, size }: { jar: Jar; size: StageSize }): ReactElement {
  const { t } = useTranslation('tools');
  return (
    <Celebration size={size} caption={t('jar.full')} title={jar.reward || t('jar.wellDone')} />
  );
}

function NextMarbleCountdown({ fontSize }: { fontSize: number }): ReactElement {
  const { t } = useTranslation('tools');
  const count = useNoiseStore((state) =>
    Math.ceil((QUIET_MINUTE_MS - state.measurement.quietMs) / 1000),
  );
  return (
    <StageText variant="bodyStrong" size={fontSize} color="success">
      {t('jar.nextMarble', { count })}
    </StageText>
  );
}

export function JarStage({ groupId }: { groupId: string }): ReactElement {
  const { t } = useTranslation('tools');
  const jar = useLiveQuery(getJar, groupId);
  const hasSession = useHasSession(groupId);
  return (
    <Stage>
      {(size) => {
        const jarHeight = Math.min(size.height * 0.84, size.width * 0.68);
        return (
          <>
            <View style={{ flexDirection: 'row', alignItems: 'center', gap: jarHeight * 0.05 }}>
              <MarbleJar jar={jar} height={jarHeight} />
              <View style={{ width: jarHeight * 0.58, gap: jarHeight * 0.04 }}>
                <View>
                  <StageText testID="marble-count" size={jarHeight * 0.27}>
                    {jar.marbleCount}
                  </StageText>
                  <StageText size={jarHeight * 0.058} color="textSecondary">
                    {t('jar.ofTarget', { count: jar.target })}
                  </StageText>
                </View>
                {!!jar.reward && (
                  <StageText size={jarHeight * 0.062} color="primaryText" numberOfLines={5}>
                    {jar.reward}
                  </StageText>
                )}
                {hasSession && <NextMarbleCountdown fontSize={jarHeight * 0.042} />}
              </View>
            </View>
            {isJarFull(jar) && <JarCelebration jar={jar} size={size} />}
          </>
        );
      }}
    </Stage>
  );
}
