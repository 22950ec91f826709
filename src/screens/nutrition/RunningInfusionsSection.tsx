import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { RunningInfusionCard } from '../../components/nutrition/RunningInfusionCard';
import { useRunningInfusions } from '../../hooks/nutrition/useRunningInfusions';
import { getFinishParams } from './getFinishParams';

/** Shows no error of its own: the day's summary reads the same table, and Today reports its failure. */
export function RunningInfusionsSection(): ReactNode {
  const navigation = useNavigation();
  return useRunningInfusions().data?.map(infusion => (
    <RunningInfusionCard
      key={infusion.id}
      infusion={infusion}
      onEdit={() =>
        navigation.navigate('InfusionForm', { infusionId: infusion.id })
      }
      onFinish={() =>
        navigation.navigate('NutritionForm', getFinishParams(infusion))
      }
    />
  ));
}
