import IconCalendar from '@tabler/icons-react-native/IconCalendar';
import IconChalkboard from '@tabler/icons-react-native/IconChalkboard';
import IconDevices from '@tabler/icons-react-native/IconDevices';
import IconFolders from '@tabler/icons-react-native/IconFolders';
import IconNotebook from '@tabler/icons-react-native/IconNotebook';
import IconSearch from '@tabler/icons-react-native/IconSearch';
import IconTable from '@tabler/icons-react-native/IconTable';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { areas, openArea, type AreaName } from '@/components/shell/areas';
import {
  Button,
  createThemedStyles,
  EmptyState,
  IconTile,
  ListCard,
  ListRow,
  Row,
  runAfterDismissal,
  Screen,
  SearchField,
  Section,
  Sheet,
  Text,
  type Icon,
} from '@/components/ui';
import { searchGuide, type Article, type GuideTopic } from '@/domains/settings/guide';
import { radii, type AccentName } from '@/tokens';

const topicIcons: Record<GuideTopic, { icon: Icon; accent: AccentName }> = {
  planning: { icon: IconCalendar, accent: 'blue' },
  notebooks: { icon: IconNotebook, accent: 'violet' },
  units: { icon: IconFolders, accent: 'amber' },
  teaching: { icon: IconChalkboard, accent: 'green' },
  grades: { icon: IconTable, accent: 'rose' },
  data: { icon: IconDevices, accent: 'cyan' },
};

/** An area is selected in the navigation; any other screen is pushed over the guide. */
function openRoute(route: string): void {
  const areaName = (Object.keys(areas) as AreaName[]).find((name) => areas[name].path === route);
  if (areaName) openArea(areaName);
  else router.push(route);
}

function ArticleSheet({
  article,
  onClose,
}: {
  article: Article;
  onClose: () => void;
}): ReactElement {
  const styles = useStyles();
  function openDescribedScreen(): void {
    onClose();
    runAfterDismissal(() => openRoute(article.route));
  }
  return (
    <Sheet
      title={article.title}
      onClose={onClose}
      footer={<Button fill label={article.buttonLabel} onPress={openDescribedScreen} />}
    >
      {article.steps.map((step, index) => (
        <Row key={step} gap="md" align="flex-start">
          <View style={styles.stepNumber}>
            <Text variant="labelStrong" color="primaryText">
              {index + 1}
            </Text>
          </View>
          <Text selectable style={styles.step}>
            {step}
          </Text>
        </Row>
      ))}
    </Sheet>
  );
}

export function GuideScreen(): ReactElement {
  const { t } = useTranslation(['guide', 'settings']);
  const [query, setQuery] = useState('');
  const [openArticle, setOpenArticle] = useState<Article | null>(null);
  const topics = searchGuide(query);
  return (
    <Screen title={t('title')} context={t('settings:title')} hasBackButton isNarrow>
      <SearchField label={t('search')} value={query} onChangeText={setQuery} />
      {topics.map(({ topic, articles }) => (
        <Section key={topic} title={t(`topic.${topic}`)}>
          <ListCard>
            {articles.map((article) => (
              <ListRow
                key={article.id}
                leading={<IconTile {...topicIcons[topic]} size={36} />}
                title={article.title}
                onPress={() => setOpenArticle(article)}
              />
            ))}
          </ListCard>
        </Section>
      ))}
      {topics.length === 0 && (
        <EmptyState
          icon={IconSearch}
          accent="slate"
          title={t('noMatchTitle')}
          message={t('noMatchMessage')}
        />
      )}
      {openArticle && <ArticleSheet article={openArticle} onClose={() => setOpenArticle(null)} />}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stepNumber: {
    minWidth: 30,
    minHeight: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryContainer,
  },
  step: { flex: 1, paddingTop: 4 },
}));
