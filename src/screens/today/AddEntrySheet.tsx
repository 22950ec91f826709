import {
  getFocusedRouteNameFromRoute,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Sheet } from '../../components/Sheet';
import { ChooserTile, TILE_MARGIN } from '../../components/today/ChooserTile';
import {
  type Appearance,
  CATEGORY_APPEARANCE,
  PARAMETER_APPEARANCE,
} from '../../constants/appearance';
import { CATEGORIES } from '../../domain/entities/category';
import { useOpenEntryForm } from '../../hooks/today/useOpenEntryForm';
import { useLocalization } from '../../hooks/useLocalization';
import { useToday } from '../../hooks/useNow';
import { useProfile } from '../../hooks/useProfile';
import { useSelectedDate } from '../../hooks/useSelectedDate';

type Props = { isVisible: boolean; onClose(): void };

type Choice = Appearance & { label: string; openScreen(): void };

export function AddEntrySheet({ isVisible, onClose }: Props): ReactElement {
  const { t, format } = useLocalization();
  const navigation = useNavigation();
  const { enabledCategories } = useProfile();
  const today = useToday();
  const { selectedDate } = useSelectedDate();
  const focusedTab = getFocusedRouteNameFromRoute(useRoute()) ?? 'Today';
  // Only Today shows the selected date, so from another tab an entry is for the current day.
  const date = focusedTab === 'Today' ? selectedDate : today;
  const openForm = useOpenEntryForm(date);

  const choices: Choice[] = [
    ...CATEGORIES.filter(category => enabledCategories.includes(category)).map(
      category => ({
        ...CATEGORY_APPEARANCE[category],
        label: t(`common.categoriesShort.${category}`),
        openScreen: () => openForm(category),
      }),
    ),
    {
      ...PARAMETER_APPEARANCE,
      label: t('today.chooser.measurement'),
      openScreen: () => navigation.navigate('ParameterValueForm', { date }),
    },
    {
      icon: 'camera-outline',
      tone: 'blue',
      label: t('today.chooser.photo'),
      openScreen: () => navigation.navigate('Camera'),
    },
  ];

  return (
    <Sheet
      isVisible={isVisible}
      title={t('today.chooser.title')}
      onClose={onClose}
    >
      {closeAndRun => (
        <>
          {date !== today && (
            <AppText tone="muted">
              {t('today.chooser.forDate', { date: format.longDate(date) })}
            </AppText>
          )}
          <View style={styles.grid}>
            {choices.map(({ openScreen, ...tile }) => (
              <ChooserTile
                key={tile.label}
                {...tile}
                onPress={() => closeAndRun(openScreen)}
              />
            ))}
          </View>
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -TILE_MARGIN },
});
