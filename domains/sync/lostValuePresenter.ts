import { i18n } from '@/core/i18n';
import { sync as english } from '@/core/i18n/en/sync';
import { formatDate } from '@/core/i18n/format';

import { formatWeight } from '../gradebook/labels';
import { type GradePresenter } from '../gradebook/presenter';
import type { Grade } from '../gradebook/grades';
import type { LostValue } from './lostValues';
import type { RecordValues } from './recordCodec';

const t = i18n.getFixedT(null, 'sync');

type FieldKey = keyof typeof english.lostValues.field;
type KindKey = keyof typeof english.lostValues.kind;

export interface PresentedLostValue {
  kindLabel: string;
  fields: { label: string; replacedText: string; currentText: string }[];
  /** Explains differences that `fields` does not show. */
  note: string | null;
}

function formatField(key: FieldKey, values: RecordValues, presenter: GradePresenter): string {
  const value = values[key];
  if (key === 'valueTenths')
    return presenter.presentGrade(values as Pick<Grade, 'valueTenths'>).text;
  if (key === 'weightTenths') return formatWeight(Number(value));
  if (key === 'completedAt' || typeof value === 'boolean')
    return t(value ? 'lostValues.yes' : 'lostValues.no');
  const text = String(value ?? '');
  if (/date$/i.test(key) && /^\d{4}-\d\d-\d\d$/.test(text)) return formatDate(text, 'medium');
  return text || t('lostValues.emptyValue');
}

export function getKindLabel(tableName: string): string {
  return tableName in english.lostValues.kind
    ? t(`lostValues.kind.${tableName as KindKey}`)
    : t('lostValues.otherKind');
}

/** Describes the differences in the teacher's words. `presenter` masks every value while projecting. */
export function presentLostValue(
  lostValue: LostValue,
  presenter: GradePresenter,
): PresentedLostValue {
  const { tableName, values, currentValues } = lostValue;
  // A grade's status, such as "not presented", is shown in place of its value.
  const changedKeys = new Set(
    lostValue.changedKeys.map((key) =>
      tableName === 'grades' && key === 'status' ? 'valueTenths' : key,
    ),
  );
  const fieldKeys = [...changedKeys].filter(
    (key): key is FieldKey => key in english.lostValues.field,
  );
  const otherNote = fieldKeys.length < changedKeys.size ? t('lostValues.otherChanges') : null;
  return {
    kindLabel: getKindLabel(tableName),
    fields: fieldKeys.map((key) => ({
      label: t(`lostValues.field.${key}`),
      replacedText: presenter.presentText(formatField(key, values, presenter)),
      currentText: presenter.presentText(formatField(key, currentValues, presenter)),
    })),
    note: currentValues.deletedAt ? t('lostValues.wasDeleted') : otherNote,
  };
}
