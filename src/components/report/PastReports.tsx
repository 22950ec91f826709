import { type ReactElement, useState } from 'react';
import type { Report } from '../../domain/entities/report';
import { useLocalization } from '../../hooks/useLocalization';
import {
  formatCreationTime,
  formatDateRange,
} from '../../i18n/text/reportText';
import { Button } from '../Button';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { SectionTitle } from '../SectionTitle';

const COLLAPSED_ROW_COUNT = 5;

type Props = { reports: Report[]; onOpen(report: Report): void };

export function PastReports({ reports, onOpen }: Props): ReactElement | null {
  const localization = useLocalization();
  const { t, format } = localization;
  const [isExpanded, setIsExpanded] = useState(false);
  if (reports.length === 0) {
    return null;
  }
  const visibleReports = isExpanded
    ? reports
    : reports.slice(0, COLLAPSED_ROW_COUNT);

  return (
    <>
      <SectionTitle title={t('report.history.title')} />
      <ListCard>
        {visibleReports.map(report => (
          <ListRow
            key={report.id}
            icon="file-document-outline"
            title={formatDateRange(
              report,
              localization,
              format.shortDateWithYear,
            )}
            subtitle={formatCreationTime(report, localization)}
            onPress={() => onOpen(report)}
          />
        ))}
      </ListCard>
      {visibleReports.length < reports.length && (
        <Button
          variant="text"
          label={t('report.history.showAll', { total: reports.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
