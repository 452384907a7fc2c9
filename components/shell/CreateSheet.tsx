import IconBulb from '@tabler/icons-react-native/IconBulb';
import IconCalendarPlus from '@tabler/icons-react-native/IconCalendarPlus';
import IconFilePlus from '@tabler/icons-react-native/IconFilePlus';
import IconListCheck from '@tabler/icons-react-native/IconListCheck';
import IconNotebook from '@tabler/icons-react-native/IconNotebook';
import IconTable from '@tabler/icons-react-native/IconTable';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EventSheet } from '@/components/calendar/EventSheet';
import { ActivitySheet } from '@/components/gradebook/activities/ActivitySheet';
import { NotebookFormSheet } from '@/components/notebooks/NotebookFormSheet';
import { TaskSheet } from '@/components/tasks/TaskSheet';
import { IdeaSheet } from '@/components/tools/ideas/IdeaSheet';
import {
  createThemedStyles,
  IconTile,
  Row,
  runAfterDismissal,
  Sheet,
  Text,
  Touchable,
} from '@/components/ui';
import { AddMaterialSheet } from '@/components/units/AddMaterialSheet';
import { radii, spacing } from '@/tokens';

const choices = [
  { name: 'task', icon: IconListCheck, accent: 'amber', Form: TaskSheet },
  { name: 'notebook', icon: IconNotebook, accent: 'blue', Form: NotebookFormSheet },
  { name: 'material', icon: IconFilePlus, accent: 'rose', Form: AddMaterialSheet },
  { name: 'meeting', icon: IconCalendarPlus, accent: 'violet', Form: EventSheet },
  { name: 'activity', icon: IconTable, accent: 'green', Form: ActivitySheet },
  { name: 'idea', icon: IconBulb, accent: 'cyan', Form: IdeaSheet },
] as const;

type Choice = (typeof choices)[number];

/** What the create button opens: the kinds of record, and then the form of the chosen one. */
export function CreateSheet({ onClose }: { onClose: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const [step, setStep] = useState<'choosing' | 'dismissing' | Choice>('choosing');

  function openForm(choice: Choice): void {
    setStep('dismissing');
    runAfterDismissal(() => setStep(choice));
  }

  if (step === 'dismissing') return null;
  if (step !== 'choosing') return <step.Form onClose={onClose} />;
  return (
    <Sheet title={t('action.add')} width={460} onClose={onClose}>
      <Row gap="sm" wrap align="stretch">
        {choices.map((choice) => (
          <Touchable key={choice.name} onPress={() => openForm(choice)} style={styles.tile}>
            <IconTile icon={choice.icon} accent={choice.accent} size={44} isFilled />
            <Text variant="labelStrong" align="center">
              {t(`create.${choice.name}`)}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
    borderRadius: radii.card - spacing.xs,
    backgroundColor: colors.surfaceVariant,
  },
}));
