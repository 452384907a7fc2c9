import { conditions, getStoredCondition, previewControls, type Condition } from './previewControls';

function createControl({ name, values }: Condition): HTMLElement {
  const control = values
    ? document.createElement('select')
    : Object.assign(document.createElement('input'), { type: 'datetime-local' });
  control.append(...(values ?? []).map((value) => new Option(value)));
  control.value = getStoredCondition(name) ?? values?.[0] ?? '';
  control.onchange = () => previewControls.setCondition(name, control.value);
  return control;
}

/** Adds the collapsed panel that sets the conditions of the fake device. */
export function mountConditionsPanel(): void {
  const panel = Object.assign(document.createElement('details'), { id: 'conditions' });
  panel.append(Object.assign(document.createElement('summary'), { textContent: 'Device' }));
  for (const condition of conditions.values()) {
    const label = document.createElement('label');
    label.append(condition.label, createControl(condition));
    panel.append(label);
  }
  document.body.append(panel);
}
