import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { DeleteButton } from '../../components/DeleteButton';
import { ExportButtons } from '../../components/ExportButtons';
import { FieldCard } from '../../components/FieldCard';
import { ExportSummaryCard } from '../../components/report/ExportSummaryCard';
import { SECTION_APPEARANCE } from '../../components/report/sectionAppearance';
import { StackScreen } from '../../components/StackScreen';
import { useAction } from '../../hooks/useAction';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useFileExport } from '../../hooks/useFileExport';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { formatCreationTime } from '../../i18n/text/reportText';
import type { RootScreenProps } from '../../types/navigation.type';

type Props = RootScreenProps<'ReportDetail'>;

export function ReportDetailScreen({
  navigation,
  route: { params: report },
}: Props): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const { reports } = useServices();
  const requestConfirmation = useConfirmation();
  const fileExport = useFileExport(() => reports.exportReport(report));

  const deleteAction = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('report.detail.deleteTitle'),
      message: t('report.detail.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return false;
    }
    await reports.deleteReport(report);
    navigation.goBack();
    return { message: t('report.detail.deleted') };
  });

  return (
    <StackScreen
      title={t('report.detail.title')}
      headerAction={
        <DeleteButton
          accessibilityLabel={t('report.detail.delete')}
          onPress={deleteAction.run}
        />
      }
      footer={<ExportButtons {...fileExport} />}
    >
      <ExportSummaryCard
        icon="file-document-check-outline"
        range={report}
        detail={formatCreationTime(report, localization)}
      />
      <FieldCard icon="format-list-checks" title={t('report.detail.included')}>
        <View style={styles.badges}>
          {report.sections.map(section => (
            <Badge
              key={section}
              {...SECTION_APPEARANCE[section]}
              label={t(`report.sections.${section}`)}
            />
          ))}
        </View>
      </FieldCard>
      <Banner
        variant="info"
        icon="shield-lock-outline"
        title={t('report.detail.privacyTitle')}
        message={t('report.detail.privacyMessage')}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
