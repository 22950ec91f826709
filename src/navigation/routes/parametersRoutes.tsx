import { FeverAlertScreen } from '../../screens/parameters/FeverAlertScreen';
import { ParameterDetailScreen } from '../../screens/parameters/ParameterDetailScreen';
import { ParameterFormScreen } from '../../screens/parameters/ParameterFormScreen';
import { ParametersScreen } from '../../screens/parameters/ParametersScreen';
import { ParameterValueFormScreen } from '../../screens/parameters/ParameterValueFormScreen';
import { RootStack } from '../RootStack';

export const parametersRoutes = (
  <>
    <RootStack.Screen name="Parameters" getComponent={() => ParametersScreen} />
    <RootStack.Screen
      name="ParameterDetail"
      getComponent={() => ParameterDetailScreen}
    />
    <RootStack.Screen
      name="ParameterForm"
      getComponent={() => ParameterFormScreen}
    />
    <RootStack.Screen
      name="ParameterValueForm"
      getComponent={() => ParameterValueFormScreen}
    />
    <RootStack.Screen name="FeverAlert" getComponent={() => FeverAlertScreen} />
  </>
);
