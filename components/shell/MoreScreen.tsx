import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Column, IconTile, Row, Screen, Text, Touchable } from '@/components/ui';

import { areas, openArea } from './areas';

const tiles = [
  { name: 'notebooks', accent: 'blue' },
  { name: 'subjects', accent: 'green' },
  { name: 'tools', accent: 'amber' },
  { name: 'settings', accent: 'slate' },
] as const;

/** The areas that do not fit in the phone's tab bar. */
export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('navigation.more')} isNarrow>
      <Row gap="md" align="stretch" wrap>
        {tiles.map(({ name, accent }) => (
          <Touchable
            key={name}
            aria-label={t(`navigation.${name}`)}
            accessibilityHint={t(`areaSummary.${name}`)}
            onPress={() => openArea(name)}
            style={styles.tile}
          >
            <Card gap="xxl" style={styles.card}>
              <IconTile icon={areas[name].icon} accent={accent} size={48} isFilled />
              <Column gap="xs">
                <Text variant="section">{t(`navigation.${name}`)}</Text>
                <Text variant="secondary" color="textSecondary">
                  {t(`areaSummary.${name}`)}
                </Text>
              </Column>
            </Card>
          </Touchable>
        ))}
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tile: { flexBasis: '40%', flexGrow: 1 },
  card: { flexGrow: 1 },
});
