import { i18n } from '@/core/i18n';
import { formatDecimal } from '@/core/i18n/format';
import { useProjectionMode } from '@/core/projectionMode';

import { isFailing } from './averages';
import type { Grade } from './grades';
import { getMarkMinimum } from './marks';

const t = i18n.getFixedT(null, 'gradebook');

const MASKED_TEXT = '•••';
export const EMPTY_TEXT = '–';

/** All that a view may know about a result. While masked it is the same for every result. */
export interface PresentedValue {
  text: string;
  /** `text` in words, for screen readers. */
  label: string;
  isFailing: boolean;
  /** From 0 to 1, for bars and tints. Null without a numeric value. */
  fraction: number | null;
}

export interface PresentedGrade extends PresentedValue {
  status: Grade['status'];
  isSubmitted: boolean;
  comment: string;
}

/** Turns results into what is displayed. It is the only code that formats or masks them. */
export interface GradePresenter {
  isMasked: boolean;
  presentGrade(grade: Pick<Grade, 'valueTenths'> & Partial<Grade>): PresentedGrade;
  presentAverage(hundredths: number | null): PresentedValue;
  presentMark(mark: string | null): PresentedValue;
  /** For comments, notes, counts and any other text that reveals a result. */
  presentText(text: string): string;
}

function presentValue(text: string | null, hundredths: number | null): PresentedValue {
  return {
    text: text ?? EMPTY_TEXT,
    label: text ?? t('value.empty'),
    isFailing: isFailing(hundredths),
    fraction: hundredths === null ? null : hundredths / 1000,
  };
}

/** For exported files. Screens get their presenter from `useGradePresenter`. */
export const unmaskedPresenter: GradePresenter = {
  isMasked: false,
  presentGrade({ valueTenths, status = null, isSubmitted = false, comment = '' }) {
    const value =
      valueTenths === null
        ? presentValue(null, null)
        : presentValue(formatDecimal(valueTenths / 10, 1), valueTenths * 10);
    const statusText = status && { text: t(`statusShort.${status}`), label: t(`status.${status}`) };
    return { ...value, ...statusText, status, isSubmitted, comment };
  },
  presentAverage: (hundredths) =>
    presentValue(hundredths === null ? null : formatDecimal(hundredths / 100, 2), hundredths),
  presentMark: (mark) => presentValue(mark, getMarkMinimum(mark)),
  presentText: (text) => text,
};

function presentMaskedValue(): PresentedGrade {
  return {
    text: MASKED_TEXT,
    label: t('value.hidden'),
    isFailing: false,
    fraction: null,
    status: null,
    isSubmitted: false,
    comment: '',
  };
}

const maskedPresenter: GradePresenter = {
  isMasked: true,
  presentGrade: presentMaskedValue,
  presentAverage: presentMaskedValue,
  presentMark: presentMaskedValue,
  presentText: () => MASKED_TEXT,
};

export function useGradePresenter(): GradePresenter {
  return useProjectionMode() === 'none' ? unmaskedPresenter : maskedPresenter;
}
