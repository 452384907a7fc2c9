import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFreezable } from '@/components/projection/freeze';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { getWheel } from '@/domains/tools/wheel';
import { useSpinStore } from '@/domains/tools/wheelSpin';

import { Celebration } from '../Celebration';
import { Stage } from '../Stage';
import { PrizeWheel } from './PrizeWheel';

export function WheelStage({ groupId }: { groupId: string }): ReactElement {
  const { t } = useTranslation('tools');
  const { entries, source, spin, isSpinning } = useFreezable('wheel', {
    ...useLiveQuery(getWheel, groupId),
    spin: useSpinStore((state) => (state.spin?.groupId === groupId ? state.spin : null)),
    isSpinning: useSpinStore((state) => state.isSpinning),
  });
  return (
    <Stage>
      {(size) => (
        <>
          <PrizeWheel
            entries={spin?.entries ?? entries}
            size={size.side * 0.9}
            spin={spin}
            isSpinning={isSpinning}
          />
          {spin && !isSpinning && (
            <Celebration
              size={size}
              caption={t(`wheel.result.${source}`)}
              title={spin.winner.label}
            />
          )}
        </>
      )}
    </Stage>
  );
}
