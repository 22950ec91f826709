import { IntakeOutputFormScreen } from '../../screens/diary/IntakeOutputFormScreen';
import { QolFormScreen } from '../../screens/diary/QolFormScreen';
import { RootStack } from '../RootStack';

export const diaryRoutes = (
  <>
    <RootStack.Screen
      name="IntakeOutputForm"
      getComponent={() => IntakeOutputFormScreen}
    />
    <RootStack.Screen name="QolForm" getComponent={() => QolFormScreen} />
  </>
);
