import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CollapsibleRow } from '../../components/CollapsibleRow';
import { ListCard } from '../../components/ListCard';
import { ListCardItem } from '../../components/ListCardItem';
import { ListRow } from '../../components/ListRow';
import { screenStyles } from '../../components/Screen';
import { StackScreen } from '../../components/StackScreen';
import { spacing } from '../../constants/layout';
import { useLocalization } from '../../hooks/useLocalization';
import type { RootScreenProps } from '../../types/navigation.type';
import licenses from './licenses.json';

export function LicenseScreen({
  route,
}: RootScreenProps<'License'>): ReactElement {
  const { licenseId } = route.params;
  const { t } = useLocalization();
  const license = licenses.find(({ id }) => id === licenseId);
  if (!license) {
    throw new Error(`licenses.json has no entry for licenseId=${licenseId}`);
  }
  const { name, text, components } = license;

  return (
    <StackScreen title={name} isScrollable={false}>
      <FlatList
        tabIndex={0}
        data={components}
        keyExtractor={component => component.name}
        ListHeaderComponent={
          <View style={styles.header}>
            <ListCard>
              <CollapsibleRow
                icon="file-document-outline"
                title={t('about.licenseText')}
              >
                <AppText variant="caption">{text}</AppText>
              </CollapsibleRow>
            </ListCard>
          </View>
        }
        renderItem={({ item, index }) => (
          <ListCardItem
            isFirst={index === 0}
            isLast={index === components.length - 1}
          >
            <ListRow title={item.name} subtitle={item.copyright} />
          </ListCardItem>
        )}
        contentContainerStyle={[screenStyles.content, styles.content]}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  header: { marginBottom: spacing.sm },
});
