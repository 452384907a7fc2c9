import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFreezable } from '@/components/projection/freeze';
import { Column } from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { getJar, isJarFull } from '@/domains/tools/jar';

import { Celebration } from '../Celebration';
import { MarbleJar } from '../jar/MarbleJar';
import { Stage, StageText, type StageSize } from '../Stage';
import { NoiseBackground, NoiseMeter } from './NoiseMeter';

function CornerJar({ groupId, size }: { groupId: string; size: StageSize }): ReactElement {
  const { t } = useTranslation('tools');
  const jar = useFreezable('jar', useLiveQuery(getJar, groupId));
  const { side } = size;
  return (
    <>
      <Column align="center" style={[styles.corner, { top: side * 0.04, right: side * 0.04 }]}>
        <MarbleJar jar={jar} height={side * 0.15} />
        <StageText size={side * 0.036} color="onPrimary">
          {jar.marbleCount} / {jar.target}
        </StageText>
      </Column>
      {isJarFull(jar) && (
        <Celebration size={size} caption={t('jar.full')} title={jar.reward || t('jar.wellDone')} />
      )}
    </>
  );
}

export function NoiseStage({ groupId }: { groupId: string | null }): ReactElement {
  const { t } = useTranslation('tools');
  return (
    <NoiseBackground style={styles.background}>
      <Stage>
        {(size) => (
          <>
            <Column fill justify="center" style={{ paddingTop: size.side * 0.06 }}>
              <NoiseMeter width={size.width * 0.84} height={size.height * 0.72} />
            </Column>
            <StageText
              variant="body"
              size={size.side * 0.022}
              color="onPrimary"
              style={{ padding: size.side * 0.035, paddingTop: 0 }}
            >
              {t('noise.disclaimer')}
            </StageText>
            {groupId && <CornerJar groupId={groupId} size={size} />}
          </>
        )}
      </Stage>
    </NoiseBackground>
  );
}

const styles = StyleSheet.create({ background: { flex: 1 }, corner: { position: 'absolute' } });
