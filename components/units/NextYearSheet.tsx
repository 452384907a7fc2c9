import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  CheckboxRow,
  Field,
  FormSheet,
  ListCard,
  runJob,
  showToast,
  Text,
} from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { formatDate } from '@/core/i18n/format';
import { useDatabase } from '@/core/services';
import { planNextYear, startNextYear, type NextYearPlan } from '@/domains/copying/nextYear';

import { AnnotationsSwitch } from './AnnotationsSwitch';
import { useExclusions } from './useExclusions';

interface NextYearSheetProps {
  yearId: string;
  /** Receives the id of the next year. */
  onStarted?: (yearId: string) => void;
  onClose: () => void;
}

function NextYearForm({
  plan,
  onStarted,
  onClose,
}: NextYearSheetProps & { plan: NextYearPlan }): ReactElement {
  const { t } = useTranslation('units');
  const database = useDatabase();
  const { isIncluded, setIncluded } = useExclusions();
  const [includesAnnotations, setIncludesAnnotations] = useState(false);
  const { name, startDate, endDate } = plan.existingYear ?? plan.proposedYear;
  const subjects = new Map(plan.sourceGroups.map(({ subject }) => [subject.id, subject]));
  const groupIds = plan.sourceGroups
    .filter(({ id, isCopied }) => !isCopied && isIncluded(id))
    .map(({ id }) => id);

  async function startYear(): Promise<void> {
    if (groupIds.length === 0) return;
    const nextYearId = await runJob(t('nextYear.copying'), (options) =>
      startNextYear(database, plan, groupIds, { ...options, includesAnnotations }),
    );
    if (!nextYearId) return;
    onClose();
    onStarted?.(nextYearId);
    showToast({ message: t('nextYear.created', { name }) });
  }

  return (
    <FormSheet
      title={t('nextYear.title')}
      subtitle={t('nextYear.subtitle')}
      submitLabel={t('nextYear.submit')}
      isDirty={false}
      onSubmit={startYear}
      onClose={onClose}
    >
      <Banner
        message={t(plan.existingYear ? 'nextYear.existingYear' : 'nextYear.newYear', {
          name,
          startDate: formatDate(startDate, 'long'),
          endDate: formatDate(endDate, 'long'),
        })}
      />
      {[...subjects.values()].map((subject) => (
        <Field key={subject.id} label={subject.name}>
          <ListCard>
            {plan.sourceGroups
              .filter(({ subjectId }) => subjectId === subject.id)
              .map((group) => (
                <CheckboxRow
                  key={group.id}
                  label={group.name}
                  description={
                    group.isCopied
                      ? t('nextYear.alreadyCopied', { name })
                      : t('unitCount', { count: group.pendingUnitIds.length })
                  }
                  isChecked={groupIds.includes(group.id)}
                  disabled={group.isCopied}
                  onChange={(isChecked) => setIncluded(group.id, isChecked)}
                />
              ))}
          </ListCard>
        </Field>
      ))}
      {groupIds.length === 0 ? (
        <Text role="alert" variant="label" color="error">
          {t('nextYear.chooseGroups')}
        </Text>
      ) : (
        <AnnotationsSwitch value={includesAnnotations} onChange={setIncludesAnnotations} />
      )}
    </FormSheet>
  );
}

export function NextYearSheet(props: NextYearSheetProps): ReactElement | null {
  const plan = useLiveQuery(planNextYear, props.yearId);
  return plan && <NextYearForm {...props} plan={plan} />;
}
