import { BackupScreen } from '../../screens/backup/BackupScreen';
import { EraseDataScreen } from '../../screens/backup/EraseDataScreen';
import { RestoreBackupScreen } from '../../screens/backup/RestoreBackupScreen';
import { RootStack } from '../RootStack';

export const backupRoutes = (
  <>
    <RootStack.Screen name="Backup" getComponent={() => BackupScreen} />
    <RootStack.Screen
      name="RestoreBackup"
      getComponent={() => RestoreBackupScreen}
    />
    <RootStack.Screen name="EraseData" getComponent={() => EraseDataScreen} />
  </>
);
