import { EmergencyCardScreen } from '@/features/emergencyCard/screens/EmergencyCardScreen';
import { FindingDetailScreen } from '@/features/healthRecords/screens/FindingDetailScreen';
import { FindingEditorScreen } from '@/features/healthRecords/screens/FindingEditorScreen';
import { FindingPhotoScreen } from '@/features/healthRecords/screens/FindingPhotoScreen';
import { HealthRecordsScreen } from '@/features/healthRecords/screens/HealthRecordsScreen';
import { VetReportScreen } from '@/features/vetReport/screens/VetReportScreen';

import { RootStack } from '../RootStack';

export const healthScreens = (
  <RootStack.Group>
    <RootStack.Screen name="HealthRecords" component={HealthRecordsScreen} />
    <RootStack.Screen name="FindingDetail" component={FindingDetailScreen} />
    <RootStack.Screen name="FindingEditor" component={FindingEditorScreen} />
    <RootStack.Screen name="FindingPhoto" component={FindingPhotoScreen} options={{ animation: 'slide_from_bottom' }} />
    <RootStack.Screen name="EmergencyCard" component={EmergencyCardScreen} />
    <RootStack.Screen name="VetReport" component={VetReportScreen} />
  </RootStack.Group>
);
