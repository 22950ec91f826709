import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_PADDING } from '../../constants/layout';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useLocalization } from '../../hooks/useLocalization';
import { AppText } from '../AppText';
import { Logo } from '../Logo';
import { SummaryCard } from '../SummaryCard';

type Props = { hasEntries: boolean; isPastDay: boolean };

function getTitleKey({
  hasEntries,
  isPastDay,
}: Props): 'title' | 'pastTitle' | 'noVolumeTitle' {
  if (hasEntries) {
    return 'noVolumeTitle';
  }
  return isPastDay ? 'pastTitle' : 'title';
}

/** Replaces the balance on a day without a recorded volume. */
export function NoBalanceCard(props: Props): ReactElement {
  const { t } = useLocalization();
  const isCompact = useIsCompactLayout();
  return (
    <SummaryCard style={styles.card}>
      {!isCompact && <Logo size={48} />}
      <View accessible style={styles.texts}>
        <AppText variant="heading">
          {t(`today.empty.${getTitleKey(props)}`)}
        </AppText>
        <AppText variant="caption" tone="neutral">
          {t('today.empty.message')}
        </AppText>
      </View>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  // As tall as the balance card, so the day's first quick add leaves its button under the finger.
  card: {
    minHeight: 123,
    flexDirection: 'row',
    alignItems: 'center',
    gap: CARD_PADDING,
  },
  texts: { flex: 1, gap: 2 },
});
