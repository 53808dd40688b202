import { EmergencyCardScreen } from '@/features/emergencyCard/screens/EmergencyCardScreen';
import { HealthRecordsScreen } from '@/features/healthRecords/screens/HealthRecordsScreen';
import { VetReportScreen } from '@/features/vetReport/screens/VetReportScreen';

import { RootStack } from '../RootStack';

export const healthScreens = (
  <RootStack.Group>
    <RootStack.Screen name="HealthRecords" component={HealthRecordsScreen} />
    <RootStack.Screen name="EmergencyCard" component={EmergencyCardScreen} />
    <RootStack.Screen name="VetReport" component={VetReportScreen} />
  </RootStack.Group>
);
