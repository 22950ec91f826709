import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import {
  type Appearance,
  CATEGORY_APPEARANCE,
} from '../../constants/appearance';
import type { GuideTopic } from '../../domain/guide/guideTopics';
import { capitalizeText } from '../../helpers/text.helper';
import { useLocalization } from '../../hooks/useLocalization';
import { AppText } from '../AppText';
import { COLLECTION_APPEARANCE } from '../care/collectionAppearance';
import { CollapsibleRow } from '../CollapsibleRow';
import { BRISTOL_TYPES, BristolDrawing } from '../diary/BristolDrawing';

const TOPIC_APPEARANCE: Record<GuideTopic, Appearance> = {
  shortBowel: { icon: 'stethoscope', tone: 'blue' },
  PN: CATEGORY_APPEARANCE.PN,
  EN: CATEGORY_APPEARANCE.EN,
  centralLine: { icon: 'needle', tone: 'violet' },
  stoma: { icon: 'record-circle-outline', tone: 'amber' },
  rehydration: CATEGORY_APPEARANCE.drink,
  bristol: CATEGORY_APPEARANCE.stool,
  balance: { icon: 'scale-balance', tone: 'blue' },
  adherence: { icon: 'percent-outline', tone: 'primary' },
  averages: { icon: 'chart-box-outline', tone: 'orange' },
  perKg: { icon: 'weight-kilogram', tone: 'teal' },
  qol: CATEGORY_APPEARANCE.qol,
  nappies: CATEGORY_APPEARANCE.nappy,
  targets: { icon: 'bullseye-arrow', tone: 'danger' },
  collection: COLLECTION_APPEARANCE,
};

type Props = { topic: GuideTopic; isInitiallyExpanded?: boolean };

function BristolScale(): ReactNode {
  const { t } = useLocalization();
  return BRISTOL_TYPES.map(type => (
    <View key={type} accessible style={styles.bristolRow}>
      <BristolDrawing type={type} />
      <AppText variant="bodyStrong" isTabular>
        {type}
      </AppText>
      <AppText style={styles.bristolMeaning}>
        {capitalizeText(t(`diary.bristolMeanings.type${type}`))}
      </AppText>
    </View>
  ));
}

export function GuideTopicRow({
  topic,
  isInitiallyExpanded,
}: Props): ReactElement {
  const { t } = useLocalization();
  return (
    <CollapsibleRow
      {...TOPIC_APPEARANCE[topic]}
      title={t(`guide.topics.${topic}.title`)}
      isInitiallyExpanded={isInitiallyExpanded}
    >
      <AppText>{t(`guide.topics.${topic}.text`)}</AppText>
      {topic === 'bristol' && <BristolScale />}
    </CollapsibleRow>
  );
}

const styles = StyleSheet.create({
  bristolRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  bristolMeaning: { flex: 1 },
});
