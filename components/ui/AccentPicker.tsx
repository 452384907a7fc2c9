import IconCheck from '@tabler/icons-react-native/IconCheck';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { accentColors, accentNames, MIN_TARGET_SIZE, radii, type AccentName } from '@/tokens';

import { Field } from './Field';
import { Row } from './Stack';
import { useTheme } from './theme';
import { Touchable } from './Touchable';

interface AccentPickerProps {
  label: string;
  value: AccentName;
  onChange: (value: AccentName) => void;
}

/** Chooses one of the subject and cover colors. */
export function AccentPicker({ label, value, onChange }: AccentPickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Field label={label}>
      <Row role="radiogroup" aria-label={label}>
        {accentNames.map((name) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(`color.${name}`)}
            aria-checked={name === value}
            onPress={() => onChange(name)}
            style={styles.target}
          >
            <View style={[styles.swatch, { backgroundColor: accentColors[name] }]}>
              {name === value && <IconCheck size={18} strokeWidth={3} color={colors.onPrimary} />}
            </View>
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  target: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    flexShrink: 1,
    justifyContent: 'center',
  },
  swatch: {
    width: 34,
    height: 34,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
