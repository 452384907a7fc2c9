import type { Option } from '@/components/ui';
import { joinDetails } from '@/core/text';
import { formatGroupTitle } from '@/domains/school/labels';
import type { GroupDetails } from '@/domains/school/queries';
import type { GroupWithUnits } from '@/domains/units/queries';

/** The labels name the year when the groups span several, and when it is archived. */
export function listGroupOptions(groups: GroupDetails[]): Option<string>[] {
  const hasSeveralYears = new Set(groups.map(({ year }) => year.id)).size > 1;
  return groups.map((group) => ({
    value: group.id,
    label: joinDetails(
      formatGroupTitle(group),
      (hasSeveralYears || group.year.isArchived) && group.year.name,
    ),
  }));
}

export function listUnitOptions(groups: GroupWithUnits[]): Option<string>[] {
  return groups.flatMap(({ name, units }) =>
    units.map(({ id, title }) => ({ value: id, label: joinDetails(name, title) })),
  );
}
