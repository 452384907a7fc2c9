import IconArrowsMaximize from '@tabler/icons-react-native/IconArrowsMaximize';
import IconArrowsMinimize from '@tabler/icons-react-native/IconArrowsMinimize';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { ProjectButton } from '@/components/projection/ProjectButton';
import { TeacherControls } from '@/components/projection/TeacherControls';
import { useAreControlsHidden } from '@/components/projection/useProjection';
import {
  Column,
  createThemedStyles,
  IconButton,
  Row,
  Screen,
  Touchable,
  useWindowLayout,
  type Action,
} from '@/components/ui';
import { useKeepAwake } from '@/core/useKeepAwake';
import { formatGroupTitle } from '@/domains/school/labels';
import type { GroupDetails } from '@/domains/school/queries';
import type { ProjectableTool } from '@/domains/tools/toolNames';
import { radii, spacing } from '@/tokens';

import { ToolAudienceView } from './ToolAudienceView';

const PANEL_WIDTH = 330;

interface ToolLayoutProps {
  tool: ProjectableTool;
  group: GroupDetails | null;
  /** The main buttons, which are always visible. */
  controls: ReactNode;
  /** Runs on a tap on the tool itself, which also works while the controls are hidden. */
  stageAction?: Action;
  /** True while the options matter more than the tool, which a phone in portrait then leaves out. */
  isIdle?: boolean;
  /** The options, beside the tool in landscape and under it in portrait. */
  children: ReactNode;
}

/** A tool's screen: what the class sees, with the teacher's controls around it. */
export function ToolLayout({
  tool,
  group,
  controls,
  stageAction,
  isIdle,
  children,
}: ToolLayoutProps): ReactElement {
  const { t } = useTranslation('tools');
  const styles = useStyles();
  const { width, height, isTablet } = useWindowLayout();
  const [prefersEnlarged, setPrefersEnlarged] = useState(false);
  // On a phone in portrait the other tools already fill the width, which limits their size.
  const canEnlarge = isTablet || width > height || tool === 'noise';
  const isEnlarged = canEnlarge && prefersEnlarged;
  const groupId = group?.id ?? null;
  const hasSidePanel = width > height && !isEnlarged;
  const hasBottomPanel = width <= height && !isEnlarged;
  const hasStage = !(isIdle && hasBottomPanel && !isTablet);
  const areControlsHidden = useAreControlsHidden();
  useKeepAwake(true);

  const audienceView = <ToolAudienceView tool={tool} groupId={groupId} />;
  const stage = stageAction ? (
    <Touchable aria-label={stageAction.label} onPress={stageAction.onPress} style={styles.fill}>
      {audienceView}
    </Touchable>
  ) : (
    audienceView
  );

  const actions = (
    <>
      {canEnlarge && (
        <IconButton
          icon={isEnlarged ? IconArrowsMinimize : IconArrowsMaximize}
          label={t(isEnlarged ? 'showOptions' : 'enlarge')}
          onPress={() => setPrefersEnlarged(!isEnlarged)}
        />
      )}
      <ProjectButton content={{ kind: 'tool', tool, groupId }} />
    </>
  );

  return (
    <>
      {areControlsHidden && stage}
      <TeacherControls fill>
        <Screen
          title={t(`name.${tool}`)}
          context={isTablet && group ? formatGroupTitle(group) : group?.name}
          hasBackButton
          actions={actions}
          isScrollable={hasBottomPanel}
          footer={!hasSidePanel && controls}
        >
          {hasStage && (
            <Row
              fill={!hasBottomPanel}
              gap="lg"
              align="stretch"
              style={hasSidePanel && styles.bottomInset}
            >
              <View
                style={[styles.stage, hasBottomPanel && { height: Math.min(width, height * 0.52) }]}
              >
                {!areControlsHidden && stage}
              </View>
              {hasSidePanel && (
                <Column gap="md" style={{ width: PANEL_WIDTH }}>
                  <ScrollView
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={styles.panel}
                  >
                    {children}
                  </ScrollView>
                  <Row gap="sm">{controls}</Row>
                </Column>
              )}
            </Row>
          )}
          {hasBottomPanel && children}
        </Screen>
      </TeacherControls>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stage: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  fill: { flex: 1 },
  panel: { gap: spacing.md, paddingBottom: spacing.sm },
  bottomInset: { paddingBottom: spacing.xxl },
}));
