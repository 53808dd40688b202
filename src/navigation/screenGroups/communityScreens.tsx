import { AllergenAssistantScreen } from '@/features/aiHelp/screens/AllergenAssistantScreen';
import { ModerationQueueScreen } from '@/features/moderation/screens/ModerationQueueScreen';
import { SubmissionReviewScreen } from '@/features/moderation/screens/SubmissionReviewScreen';
import { MySubmissionsScreen } from '@/features/submissions/screens/MySubmissionsScreen';
import { ProductSubmissionScreen } from '@/features/submissions/screens/ProductSubmissionScreen';

import { RootStack } from '../RootStack';

export const communityScreens = (
  <RootStack.Group>
    <RootStack.Screen name="ProductSubmission" component={ProductSubmissionScreen} />
    <RootStack.Screen name="MySubmissions" component={MySubmissionsScreen} />
    <RootStack.Screen name="ModerationQueue" component={ModerationQueueScreen} />
    <RootStack.Screen name="SubmissionReview" component={SubmissionReviewScreen} />
    <RootStack.Screen name="AllergenAssistant" component={AllergenAssistantScreen} />
  </RootStack.Group>
);
