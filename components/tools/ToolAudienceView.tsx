import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TimerDial } from '@/components/timer/TimerDial';
import { useTheme } from '@/components/ui';
import type { ProjectableTool } from '@/domains/tools/toolNames';

import { ChallengeStage } from './challenges/ChallengeStage';
import { JarStage } from './jar/JarStage';
import { NoiseStage } from './noise/NoiseStage';
import { Stage } from './Stage';
import { WheelStage } from './wheel/WheelStage';

interface ToolAudienceViewProps {
  tool: ProjectableTool;
  groupId: string | null;
}

/** A tool as the class sees it. It fills its parent, has no control and needs no router. */
export function ToolAudienceView({ tool, groupId }: ToolAudienceViewProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={{ flex: 1, alignSelf: 'stretch', backgroundColor: colors.surface }}>
      {tool === 'noise' && <NoiseStage groupId={groupId} />}
      {tool === 'timer' && <Stage>{({ side }) => <TimerDial size={side * 0.84} />}</Stage>}
      {tool === 'jar' && groupId && <JarStage groupId={groupId} />}
      {tool === 'challenges' && groupId && <ChallengeStage groupId={groupId} />}
      {tool === 'wheel' && groupId && <WheelStage groupId={groupId} />}
    </View>
  );
}
