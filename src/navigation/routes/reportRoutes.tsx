import { CsvExportScreen } from '../../screens/report/CsvExportScreen';
import { ReportDetailScreen } from '../../screens/report/ReportDetailScreen';
import { ReportScreen } from '../../screens/report/ReportScreen';
import { RootStack } from '../RootStack';

export const reportRoutes = (
  <>
    <RootStack.Screen name="Report" getComponent={() => ReportScreen} />
    <RootStack.Screen
      name="ReportDetail"
      getComponent={() => ReportDetailScreen}
    />
    <RootStack.Screen name="CsvExport" getComponent={() => CsvExportScreen} />
  </>
);
