import { CollectionFormScreen } from '../../screens/care/CollectionFormScreen';
import { CollectionScreen } from '../../screens/care/CollectionScreen';
import { CollectionsScreen } from '../../screens/care/CollectionsScreen';
import { EmergencyCardFormScreen } from '../../screens/care/EmergencyCardFormScreen';
import { EmergencyCardScreen } from '../../screens/care/EmergencyCardScreen';
import { TargetsScreen } from '../../screens/care/TargetsScreen';
import { RootStack } from '../RootStack';

export const careRoutes = (
  <>
    <RootStack.Screen name="Targets" getComponent={() => TargetsScreen} />
    <RootStack.Screen
      name="Collections"
      getComponent={() => CollectionsScreen}
    />
    <RootStack.Screen name="Collection" getComponent={() => CollectionScreen} />
    <RootStack.Screen
      name="CollectionForm"
      getComponent={() => CollectionFormScreen}
    />
    <RootStack.Screen
      name="EmergencyCard"
      getComponent={() => EmergencyCardScreen}
    />
    <RootStack.Screen
      name="EmergencyCardForm"
      getComponent={() => EmergencyCardFormScreen}
    />
  </>
);
