import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AboutParamList } from './routes/about.type';
import type { AgendaParamList } from './routes/agenda.type';
import type { BackupParamList } from './routes/backup.type';
import type { CareParamList } from './routes/care.type';
import type { DiaryParamList } from './routes/diary.type';
import type { GuideParamList } from './routes/guide.type';
import type { NutritionParamList } from './routes/nutrition.type';
import type { OnboardingParamList } from './routes/onboarding.type';
import type { ParametersParamList } from './routes/parameters.type';
import type { PhotosParamList } from './routes/photos.type';
import type { ReportParamList } from './routes/report.type';
import type { SettingsParamList } from './routes/settings.type';

export type TabParamList = {
  Today: undefined;
  Agenda: undefined;
  Charts: { metric?: string } | undefined;
  Photos: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AboutParamList &
  AgendaParamList &
  BackupParamList &
  CareParamList &
  DiaryParamList &
  GuideParamList &
  NutritionParamList &
  OnboardingParamList &
  ParametersParamList &
  PhotosParamList &
  ReportParamList &
  SettingsParamList;

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<TabParamList, Name>,
    RootScreenProps<'Tabs'>
  >;

// React Navigation types `useNavigation` through this global interface.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
