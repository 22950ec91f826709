import { InfusionFormScreen } from '../../screens/nutrition/InfusionFormScreen';
import { NutritionFormScreen } from '../../screens/nutrition/NutritionFormScreen';
import { PrescriptionFormScreen } from '../../screens/prescriptions/PrescriptionFormScreen';
import { PrescriptionsScreen } from '../../screens/prescriptions/PrescriptionsScreen';
import { RootStack } from '../RootStack';

export const nutritionRoutes = (
  <>
    <RootStack.Screen
      name="NutritionForm"
      getComponent={() => NutritionFormScreen}
    />
    <RootStack.Screen
      name="InfusionForm"
      getComponent={() => InfusionFormScreen}
    />
    <RootStack.Screen
      name="Prescriptions"
      getComponent={() => PrescriptionsScreen}
    />
    <RootStack.Screen
      name="PrescriptionForm"
      getComponent={() => PrescriptionFormScreen}
    />
  </>
);
