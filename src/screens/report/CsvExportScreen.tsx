import { type ReactElement, useState } from 'react';
import { Banner } from '../../components/Banner';
import { ExportButtons } from '../../components/ExportButtons';
import { OptionCard } from '../../components/OptionCard';
import { ExportSummaryCard } from '../../components/report/ExportSummaryCard';
import { StackScreen } from '../../components/StackScreen';
import type { IconName } from '../../constants/appearance';
import { CSV_KINDS, type CsvKind } from '../../domain/report/reportOptions';
import { useFileExport } from '../../hooks/useFileExport';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import type { RootScreenProps } from '../../types/navigation.type';

const ICON_BY_KIND: Record<CsvKind, IconName> = {
  dailyTotals: 'calendar-month-outline',
  allEntries: 'format-list-bulleted',
};

type Props = RootScreenProps<'CsvExport'>;

export function CsvExportScreen({
  route: { params: range },
}: Props): ReactElement {
  const { t } = useLocalization();
  const { csv } = useServices();
  const [selectedKind, setSelectedKind] = useState<CsvKind>('dailyTotals');
  const fileExport = useFileExport(() => csv.exportCsv(selectedKind, range));

  return (
    <StackScreen
      title={t('report.csv.export')}
      footer={<ExportButtons {...fileExport} />}
    >
      <ExportSummaryCard icon="file-table-outline" range={range} />
      {CSV_KINDS.map(kind => (
        <OptionCard
          key={kind}
          role="radio"
          icon={ICON_BY_KIND[kind]}
          title={t(`report.csv.${kind}`)}
          subtitle={t(`report.csv.descriptions.${kind}`)}
          isSelected={kind === selectedKind}
          onPress={() => setSelectedKind(kind)}
        />
      ))}
      <Banner
        variant="info"
        title={t('report.csv.scopeTitle')}
        message={t('report.csv.scopeMessage')}
      />
    </StackScreen>
  );
}
