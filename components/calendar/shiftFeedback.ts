import { showToast } from '@/components/ui';
import { i18n } from '@/core/i18n';
import { joinDetails } from '@/core/text';
import type { ShiftResult } from '@/domains/planner/shifting';
import type { Undoable } from '@/domains/planner/undo';

/** Shows `message` with how many plans moved and overflowed, and offers Undo. */
export function showShiftToast({ result, undo }: Undoable<ShiftResult>, message?: string): void {
  const { movedCount, overflowCount } = result;
  const summary = joinDetails(
    message,
    movedCount > 0 && i18n.t('planner:shift.moved', { count: movedCount }),
    overflowCount > 0 && i18n.t('planner:shift.overflow', { count: overflowCount }),
  );
  showToast(
    summary ? { message: summary, onUndo: undo } : { message: i18n.t('planner:shift.nothing') },
  );
}
