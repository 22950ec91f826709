import { EventFormScreen } from '../../screens/agenda/EventFormScreen';
import { OccurrenceScreen } from '../../screens/agenda/OccurrenceScreen';
import { ReminderSettingsScreen } from '../../screens/agenda/ReminderSettingsScreen';
import { RootStack } from '../RootStack';

export const agendaRoutes = (
  <>
    <RootStack.Screen name="EventForm" getComponent={() => EventFormScreen} />
    <RootStack.Screen name="Occurrence" getComponent={() => OccurrenceScreen} />
    <RootStack.Screen
      name="ReminderSettings"
      getComponent={() => ReminderSettingsScreen}
    />
  </>
);
