import IconMapPin from '@tabler/icons-react-native/IconMapPin';
import IconShieldLock from '@tabler/icons-react-native/IconShieldLock';
import IconUserOff from '@tabler/icons-react-native/IconUserOff';
import IconWifiOff from '@tabler/icons-react-native/IconWifiOff';
import { Redirect } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';

import { RegionField } from '@/components/school/RegionField';
import { useYearForm, YearFields } from '@/components/school/YearFields';
import {
  Button,
  Column,
  CoversIllustration,
  IconIllustration,
  IconTile,
  ListCard,
  ListRow,
  runAction,
  usePreference,
} from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { useServices } from '@/core/services';
import { listYears } from '@/domains/school/queries';
import { createYear, getYearValues, updateYear } from '@/domains/school/repository';
import { proposeNextYear } from '@/domains/school/yearProposal';
import { onboardingCompletedPreference } from '@/domains/settings/preferences';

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

function WelcomeStep({ onNext }: Pick<StepProps, 'onNext'>): ReactElement {
  const { t } = useTranslation('onboarding');
  return (
    <StepFrame
      illustration={<CoversIllustration title="Pauta" />}
      title={t('welcome.title')}
      message={t('welcome.message')}
      footer={<Button label={t('welcome.start')} onPress={onNext} />}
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
    if (year) updateYear(database, year.id, values);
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

const STEPS = [WelcomeStep, RegionStep, YearStep];

export function OnboardingScreen(): ReactElement {
  const [isCompleted, setIsCompleted] = usePreference(onboardingCompletedPreference);
  const [stepIndex, setStepIndex] = useState(0);

  useEffect(() => {
    if (stepIndex === 0) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStepIndex(stepIndex - 1);
      return true;
    });
    return () => subscription.remove();
  }, [stepIndex]);

  const Step = STEPS[stepIndex];
  if (isCompleted || !Step) return <Redirect href="/" />;
  const lastIndex = STEPS.length - 1;
  return (
    <Step
      position={{ number: stepIndex, total: lastIndex, onBack: () => setStepIndex(stepIndex - 1) }}
      onNext={() => (stepIndex === lastIndex ? setIsCompleted(true) : setStepIndex(stepIndex + 1))}
    />
  );
}
