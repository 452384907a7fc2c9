import IconMapPin from '@tabler/icons-react-native/IconMapPin';
import IconShieldLock from '@tabler/icons-react-native/IconShieldLock';
import IconUserOff from '@tabler/icons-react-native/IconUserOff';
import IconWifiOff from '@tabler/icons-react-native/IconWifiOff';
import { Redirect } from 'expo-router';
import { useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RestoreBackupButton } from '@/components/backup/RestoreBackupButton';
import { RegionField } from '@/components/school/RegionField';
import { useYearForm, YearFields } from '@/components/school/YearFields';
import { SyncIntroduction } from '@/components/sync/SyncIntroduction';
import {
  Button,
  Column,
  CoversIllustration,
  IconIllustration,
  IconTile,
  ListCard,
  ListRow,
  runAction,
  useBackButton,
  usePreference,
} from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { useServices } from '@/core/services';
import { listYears } from '@/domains/school/queries';
import { createYear, getYearValues, updateYear } from '@/domains/school/repository';
import { proposeNextYear } from '@/domains/school/yearProposal';
import { onboardingCompletedPreference } from '@/domains/settings/preferences';
import { useSyncController } from '@/domains/sync/hooks';

import { StepFrame, type StepPosition } from './StepFrame';

const PROMISES = [
  { name: 'accounts', icon: IconUserOff, accent: 'blue' },
  { name: 'data', icon: IconShieldLock, accent: 'green' },
  { name: 'offline', icon: IconWifiOff, accent: 'amber' },
] as const;

interface StepProps {
  position: StepPosition;
  onNext: () => void;
}

type OnboardingPath = 'new' | 'existing';

function WelcomeStep({ onStart }: { onStart: (path: OnboardingPath) => void }): ReactElement {
  const { t } = useTranslation('onboarding');
  return (
    <StepFrame
      illustration={<CoversIllustration title="Pauta" />}
      title={t('welcome.title')}
      message={t('welcome.message')}
      footer={
        <>
          <Button label={t('welcome.start')} onPress={() => onStart('new')} />
          <Button
            variant="text"
            label={t('welcome.existing')}
            onPress={() => onStart('existing')}
          />
        </>
      }
    >
      <ListCard>
        {PROMISES.map(({ name, icon, accent }) => (
          <ListRow
            key={name}
            title={t(`welcome.${name}Title`)}
            subtitle={t(`welcome.${name}Message`)}
            leading={<IconTile icon={icon} accent={accent} />}
          />
        ))}
      </ListCard>
    </StepFrame>
  );
}

function RegionStep({ position, onNext }: StepProps): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  return (
    <StepFrame
      position={position}
      illustration={<IconIllustration icon={IconMapPin} accent="rose" />}
      title={t('region.title')}
      message={t('region.message')}
      footer={<Button label={t('common:action.continue')} onPress={onNext} />}
    >
      <RegionField />
    </StepFrame>
  );
}

/** Coming back to this step edits the year that it created. */
function YearStep({ position, onNext }: StepProps): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const { database, clock } = useServices();
  const [year] = useLiveQuery(listYears);
  const form = useYearForm(year ? getYearValues(database, year) : proposeNextYear(clock.now()));
  const saveYear = form.handleSubmit((values) => {
    // Read again, because the second press of a double tap runs before `year` is updated.
    const [storedYear] = listYears(database);
    if (storedYear) updateYear(database, storedYear.id, values);
    else createYear(database, values);
    onNext();
  });
  const footer = (
    <>
      <Button label={t('common:action.continue')} onPress={() => runAction(saveYear)} />
      {!year && <Button variant="text" label={t('year.skip')} onPress={onNext} />}
    </>
  );
  return (
    <StepFrame
      position={position}
      title={t('year.title')}
      message={t('year.message')}
      footer={footer}
    >
      <Column gap="md">
        <YearFields form={form} hasProposedTerms={!year} />
      </Column>
    </StepFrame>
  );
}

/** `children` is the alternative to choosing a sync directory. */
function SyncFrame({
  position,
  onNext,
  children,
}: StepProps & { children: ReactElement }): ReactElement {
  const { t } = useTranslation('sync');
  const controller = useSyncController();
  async function connectDirectory(): Promise<void> {
    if (await controller.connect()) onNext();
  }
  const footer = (
    <>
      <Button label={t('action.choose')} onPress={() => runAction(connectDirectory)} />
      {children}
    </>
  );
  return (
    <StepFrame position={position} footer={footer}>
      <SyncIntroduction />
    </StepFrame>
  );
}

function SyncStep(props: StepProps): ReactElement {
  const { t } = useTranslation('sync');
  return (
    <SyncFrame {...props}>
      <Button variant="text" label={t('action.notNow')} onPress={props.onNext} />
    </SyncFrame>
  );
}

/** Brings existing data by sync or from a backup, without creating a second copy of the year. */
function ExistingDataStep(props: StepProps): ReactElement {
  return (
    <SyncFrame {...props}>
      <RestoreBackupButton onRestored={props.onNext} />
    </SyncFrame>
  );
}

const stepsByPath: Record<OnboardingPath, ComponentType<StepProps>[]> = {
  new: [RegionStep, YearStep, SyncStep],
  existing: [ExistingDataStep],
};

export function OnboardingScreen(): ReactElement {
  const [isCompleted, setIsCompleted] = usePreference(onboardingCompletedPreference);
  const [path, setPath] = useState<OnboardingPath>('new');
  /** 0 is the welcome screen. */
  const [stepNumber, setStepNumber] = useState(0);

  const goBack = (): void => setStepNumber(stepNumber - 1);
  useBackButton(stepNumber > 0, goBack);

  function startPath(chosenPath: OnboardingPath): void {
    setPath(chosenPath);
    setStepNumber(1);
  }

  if (isCompleted) return <Redirect href="/" />;
  const steps = stepsByPath[path];
  const Step = steps[stepNumber - 1];
  if (!Step) return <WelcomeStep onStart={startPath} />;
  return (
    <Step
      position={{
        number: stepNumber,
        total: steps.length,
        onBack: goBack,
      }}
      onNext={() =>
        stepNumber === steps.length ? setIsCompleted(true) : setStepNumber(stepNumber + 1)
      }
    />
  );
}
