import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, Field, runAction, useInputStyles, useTheme } from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { useDatabase } from '@/core/services';
import { formatRegion } from '@/domains/school/labels';
import { getRegion, regions, setRegion } from '@/domains/school/region';
import { typography } from '@/tokens';

/** Shows the stored region and saves each change. It is a wheel on iOS and a menu on Android. */
export function RegionField(): ReactElement {
  const { t } = useTranslation('school');
  const database = useDatabase();
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const { colors } = useTheme();
  const region = useLiveQuery(getRegion);
  return (
    <Field label={t('region.label')} hint={t('region.hint')}>
      <View style={inputStyles.input}>
        <Picker
          // The native pickers do not forward `aria-label`.
          accessibilityLabel={t('region.label')}
          prompt={t('region.label')}
          selectedValue={region}
          onValueChange={(value) => runAction(() => setRegion(database, value))}
          dropdownIconColor={colors.textSecondary}
          style={styles.picker}
          itemStyle={styles.item}
        >
          {regions.map((value) => (
            <Picker.Item key={value} value={value} label={formatRegion(value)} />
          ))}
        </Picker>
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  picker: {
    minHeight: 48,
    borderWidth: 0,
    backgroundColor: colors.surface,
    color: colors.textPrimary,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
  item: { color: colors.textPrimary, fontSize: typography.section.fontSize },
}));
