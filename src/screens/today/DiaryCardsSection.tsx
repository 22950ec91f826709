import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { IntakeOutputCard } from '../../components/today/IntakeOutputCard';
import { QolCard } from '../../components/today/QolCard';
import { TargetRow } from '../../components/today/TargetRow';
import { spacing } from '../../constants/layout';
import { getPerKgWeight, getVolumeScale } from '../../domain/diary/bodySize';
import type { OpenEntryForm } from '../../hooks/today/useOpenEntryForm';
import { useLocalization } from '../../hooks/useLocalization';
import { useToday } from '../../hooks/useNow';
import { useProfile } from '../../hooks/useProfile';
import type { DayOverview } from '../../services/loadDayOverview';

/** Nappies are changed far more often than vomit is recorded. */
const CARD_ORDER = ['drink', 'urine', 'stool', 'nappy', 'vomit'] as const;

type Props = {
  overview: DayOverview;
  quickAddCardsRef: Ref<View>;
  onOpenForm: OpenEntryForm;
};

export function DiaryCardsSection({
  overview: { summary, latestQolEntry, usedTemplates },
  quickAddCardsRef,
  onOpenForm,
}: Props): ReactElement {
  const { t, format } = useLocalization();
  const profile = useProfile();
  const isToday = useToday() === summary.date;
  const { enabledCategories } = profile;
  const kinds = CARD_ORDER.filter(kind => enabledCategories.includes(kind));

  // A urine or stool target moves to the nappy card when its own card is hidden.
  const nappyTargetRows = (['urine', 'stool'] as const).flatMap(kind => {
    const status = summary.targets[kind];
    if (status === null || enabledCategories.includes(kind)) {
      return [];
    }
    const label = t(`today.targets.nappies.${kind}`);
    return (
      <TargetRow
        key={kind}
        kind={kind}
        status={status}
        countedVolumeText={
          status.countedMl === null
            ? label
            : `${label} ${format.volume(status.countedMl)}`
        }
      />
    );
  });

  return (
    <>
      {kinds.length > 0 && (
        <View ref={quickAddCardsRef} style={styles.cards}>
          {kinds.map(kind => (
            <IntakeOutputCard
              key={kind}
              kind={kind}
              total={summary.totals[kind]}
              target={
                kind === 'nappy' || kind === 'vomit'
                  ? null
                  : summary.targets[kind]
              }
              perKgWeight={getPerKgWeight(profile, summary)}
              usedTemplates={isToday ? usedTemplates : null}
              volumeScale={getVolumeScale(profile, summary)}
              footer={
                kind === 'nappy' &&
                nappyTargetRows.length > 0 &&
                nappyTargetRows
              }
              onOpenForm={onOpenForm}
            />
          ))}
        </View>
      )}
      {enabledCategories.includes('qol') && (
        <QolCard
          date={summary.date}
          latestEntry={latestQolEntry}
          onOpenForm={onOpenForm}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.sm },
});
