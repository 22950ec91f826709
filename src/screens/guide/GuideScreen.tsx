import { Fragment, type ReactElement, useState } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { TextBox } from '../../components/form/TextBox';
import { GuideTopicRow } from '../../components/guide/GuideTopicRow';
import { ListCard } from '../../components/ListCard';
import { SectionTitle } from '../../components/SectionTitle';
import { StackScreen } from '../../components/StackScreen';
import {
  GUIDE_TOPICS_BY_GROUP,
  type GuideGroup,
} from '../../domain/guide/guideTopics';
import { useLocalization } from '../../hooks/useLocalization';
import { matchesGuideSearch } from '../../i18n/text/guideSearch';
import type { RootScreenProps } from '../../types/navigation.type';

const GROUPS: GuideGroup[] = ['terms', 'figures'];

export function GuideScreen({ route }: RootScreenProps<'Guide'>): ReactElement {
  const { t } = useLocalization();
  const [searchText, setSearchText] = useState('');
  // The topic that a figure linked to stays open at the top until the user searches.
  const linkedTopic = searchText === '' ? route.params.topic : undefined;
  const sections = GROUPS.map(group => ({
    group,
    topics: GUIDE_TOPICS_BY_GROUP[group].filter(
      topic =>
        topic !== linkedTopic && matchesGuideSearch(topic, searchText, t),
    ),
  })).filter(({ topics }) => topics.length > 0);
  const hasSingleMatch = sections.flatMap(({ topics }) => topics).length === 1;

  return (
    <StackScreen title={t('settings.guide')}>
      <TextBox
        label={t('guide.search')}
        isLabelHidden
        icon="magnify"
        placeholder={t('guide.searchPlaceholder')}
        returnKeyType="search"
        autoCorrect={false}
        value={searchText}
        onChangeText={setSearchText}
      />
      {linkedTopic && (
        <ListCard>
          <GuideTopicRow topic={linkedTopic} isInitiallyExpanded />
        </ListCard>
      )}
      {sections.map(({ group, topics }) => (
        <Fragment key={group}>
          <SectionTitle title={t(`guide.groups.${group}`)} />
          <ListCard>
            {topics.map(topic => (
              <GuideTopicRow
                key={`${topic} ${hasSingleMatch}`}
                topic={topic}
                isInitiallyExpanded={hasSingleMatch}
              />
            ))}
          </ListCard>
        </Fragment>
      ))}
      {sections.length === 0 ? (
        <EmptyState
          icon="text-search"
          title={t('guide.noResultTitle')}
          message={t('guide.noResultMessage')}
        >
          <Button
            variant="secondary"
            label={t('guide.clearSearch')}
            onPress={() => setSearchText('')}
          />
        </EmptyState>
      ) : (
        <AppText variant="caption" tone="muted">
          {t('guide.notice')}
        </AppText>
      )}
    </StackScreen>
  );
}
