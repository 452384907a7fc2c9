import { i18n } from '@/core/i18n';
import { html, type Html } from '@/core/print/html';

const t = i18n.getFixedT(null, 'rubrics');

/** A field without a value is printed as a line to write on. */
export interface StudentHeader {
  name?: string;
  group?: string;
  date?: string;
  grade?: string;
}

// prettier-ignore
export const studentHeaderStyles = html`<style>
section { padding: 0 1pt; }
.fields { margin: 10pt 0 12pt; table-layout: fixed; }
.fields td { height: 38pt; padding: 4pt 7pt; border: 0.75pt solid #6B7280; vertical-align: top; font-weight: 600; }
.fields small { display: block; color: #4B5563; font-size: 7.5pt; font-weight: 400; }
.context { margin: 0 0 2pt; color: #4B5563; }
</style>`;

/** The boxes for name, group, date and grade at the top of a sheet that a student receives. */
export function buildStudentHeader({ name, group, date, grade }: StudentHeader): Html {
  // prettier-ignore
  return html`<table class="fields"><tr>
<td style="width: 52%"><small>${t('print.name')}</small>${name}</td>
<td style="width: 17%"><small>${t('print.group')}</small>${group}</td>
<td style="width: 18%"><small>${t('print.date')}</small>${date}</td>
<td><small>${t('scoring.grade')}</small>${grade}</td>
</tr></table>`;
}
