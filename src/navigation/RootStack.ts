import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { RootStackParamList } from '../types/navigation.type';

export const RootStack = createNativeStackNavigator<RootStackParamList>();
