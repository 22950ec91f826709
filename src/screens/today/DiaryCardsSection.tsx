import type { ReactElement } from 'react';
import { IntakeOutputCard } from '../../components/today/IntakeOutputCard';
import { NappyTargetRow } from '../../components/today/NappyTargetRow';
import { QolCard } from '../../components/today/QolCard';
import { getPerKgWeight, getVolumeScale } from '../../domain/diary/bodySize';
import type { OpenEntryForm } from '../../hooks/today/useOpenEntryForm';
import { useToday } from '../../hooks/useNow';
import { useProfile } from '../../hooks/useProfile';
import type { DayOverview } from '../../services/loadDayOverview';

/** Nappies are changed far more often than vomit is recorded. */
const CARD_ORDER = ['drink', 'urine', 'stool', 'nappy', 'vomit'] as const;

type Props = { overview: DayOverview; onOpenForm: OpenEntryForm };

export function DiaryCardsSection({
  overview: { summary, latestQolEntry, usedTemplates },
  onOpenForm,
}: Props): ReactElement {
  const profile = useProfile();
  const isToday = useToday() === summary.date;
  const { enabledCategories } = profile;

  const nappyTargetRows = (['urine', 'stool'] as const).flatMap(kind => {
    const status = summary.targets[kind];
    return status && !enabledCategories.includes(kind) ? (
      <NappyTargetRow key={kind} kind={kind} status={status} />
    ) : (
      []
    );
  });

  return (
    <>
      {CARD_ORDER.filter(kind => enabledCategories.includes(kind)).map(kind => (
        <IntakeOutputCard
          key={kind}
          kind={kind}
          total={summary.totals[kind]}
          target={
            kind === 'nappy' || kind === 'vomit' ? null : summary.targets[kind]
          }
          perKgWeight={getPerKgWeight(profile, summary)}
          usedTemplates={isToday ? usedTemplates : null}
          volumeScale={getVolumeScale(profile, summary)}
          footer={
            kind === 'nappy' && nappyTargetRows.length > 0 && nappyTargetRows
          }
          onOpenForm={onOpenForm}
        />
      ))}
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
