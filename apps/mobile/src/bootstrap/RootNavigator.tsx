import { DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useColors } from '@tabimikan/ui';
import type { ReactElement } from 'react';
import { CorrectionsScreen } from '../features/corrections/CorrectionsScreen';
import { ReviewScreen } from '../features/corrections/ReviewScreen';
import { HistoryScreen } from '../features/history/HistoryScreen';
import { TranscriptScreen } from '../features/history/TranscriptScreen';
import { LevelScreen } from '../features/levels/LevelScreen';
import { PaywallScreen } from '../features/paywall/PaywallScreen';
import { EmergencyScreen } from '../features/phrasebook/EmergencyScreen';
import { PhraseDisplayScreen } from '../features/phrasebook/PhraseDisplayScreen';
import { PhrasebookScreen } from '../features/phrasebook/PhrasebookScreen';
import { PracticeScreen } from '../features/practice/PracticeScreen';
import { PreviewScreen } from '../features/preview/PreviewScreen';
import { AboutScreen } from '../features/profile/AboutScreen';
import { LegalDocumentScreen } from '../features/profile/LegalDocumentScreen';
import { LicensesScreen } from '../features/profile/LicensesScreen';
import { PrivacySettingsScreen } from '../features/profile/PrivacySettingsScreen';
import { ResultScreen } from '../features/result/ResultScreen';
import { SubSceneScreen } from '../features/sub-scene/SubSceneScreen';
import type { StackParamList } from '../platform/routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

const SLIDE_UP_OPTIONS = { animation: 'slide_from_bottom' } as const;
const FADE_OPTIONS = { animation: 'fade' } as const;

interface RootNavigatorProps {
  initialState: InitialState | undefined;
}

export function RootNavigator({ initialState }: RootNavigatorProps): ReactElement {
  const { background } = useColors();
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background } };

  return (
    <NavigationContainer
      theme={theme}
      initialState={initialState}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Level" component={LevelScreen} />
        <Stack.Screen name="SubScene" component={SubSceneScreen} />
        <Stack.Screen name="Preview" component={PreviewScreen} />
        <Stack.Screen name="Practice" component={PracticeScreen} />
        <Stack.Screen name="Result" component={ResultScreen} options={FADE_OPTIONS} />
        <Stack.Screen name="Paywall" component={PaywallScreen} options={SLIDE_UP_OPTIONS} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="Transcript" component={TranscriptScreen} />
        <Stack.Screen name="Corrections" component={CorrectionsScreen} />
        <Stack.Screen name="Review" component={ReviewScreen} />
        <Stack.Screen name="Phrasebook" component={PhrasebookScreen} />
        <Stack.Screen
          name="PhraseDisplay"
          component={PhraseDisplayScreen}
          options={SLIDE_UP_OPTIONS}
        />
        <Stack.Screen name="Emergency" component={EmergencyScreen} />
        <Stack.Screen name="PrivacySettings" component={PrivacySettingsScreen} />
        <Stack.Screen name="LegalDocument" component={LegalDocumentScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
