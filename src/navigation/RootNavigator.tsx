import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AcademyScreen } from '@/features/academy/AcademyScreen';
import { ProgressScreen } from '@/features/academy/ProgressScreen';
import { RoundScreen } from '@/features/academy/RoundScreen';
import { BucketScreen } from '@/features/browse/BucketScreen';
import { CreditsScreen } from '@/features/data-hub/CreditsScreen';
import { DataHubScreen } from '@/features/data-hub/DataHubScreen';
import { HistoryScreen } from '@/features/data-hub/HistoryScreen';
import { DetailScreen } from '@/features/detail/DetailScreen';
import { HandwritingScreen } from '@/features/handwriting/HandwritingScreen';
import { NamingScreen } from '@/features/naming/NamingScreen';
import { ShortlistScreen } from '@/features/naming/ShortlistScreen';
import { NoteEditorScreen } from '@/features/notes/NoteEditorScreen';
import { NotesScreen } from '@/features/notes/NotesScreen';
import { OnboardingScreen } from '@/features/onboarding/OnboardingScreen';
import { ReciteScreen } from '@/features/recite/ReciteScreen';
import { SearchScreen } from '@/features/search/SearchScreen';
import { SurnamePickerScreen } from '@/features/search/SurnamePickerScreen';
import { HomeShortcutsScreen } from '@/features/settings/HomeShortcutsScreen';
import { PrivacyScreen } from '@/features/settings/PrivacyScreen';
import { UsageGuideScreen } from '@/features/settings/UsageGuideScreen';
import { ShareCardScreen } from '@/features/share-card/ShareCardScreen';
import { StatsScreen } from '@/features/stats/StatsScreen';
import { AppIconScreen } from '@/features/system-integration/AppIconScreen';
import { NotFoundScreen } from '@/features/system-integration/NotFoundScreen';
import { ShortcutGuideScreen } from '@/features/system-integration/ShortcutGuideScreen';
import { WidgetGuideScreen } from '@/features/system-integration/WidgetGuideScreen';
import { TracerScreen } from '@/features/tracer/TracerScreen';
import type { RootParamList } from '@/routes/params';
import { useSetting } from '@/user-data/hooks';

import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootParamList>();

/** From iOS 26 the back swipe starts anywhere by default, which conflicts with sliders. */
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };
/** A stroke can start at the edge of the screen, so drawing screens disable the back swipe. */
const DRAWING_SCREEN_OPTIONS = { gestureEnabled: false };

/** With Metro's inline requires, `getComponent` defers each screen's modules until it opens. */
export function RootNavigator(): ReactElement {
  const hasCompletedOnboarding = useSetting('hasCompletedOnboarding');
  return (
    <Stack.Navigator
      initialRouteName={hasCompletedOnboarding ? 'Tabs' : 'Onboarding'}
      screenOptions={SCREEN_OPTIONS}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Academy" getComponent={() => AcademyScreen} />
      <Stack.Screen name="AppIcon" getComponent={() => AppIconScreen} />
      <Stack.Screen name="Bucket" getComponent={() => BucketScreen} />
      <Stack.Screen name="Credits" getComponent={() => CreditsScreen} />
      <Stack.Screen name="DataHub" getComponent={() => DataHubScreen} />
      <Stack.Screen name="Detail" getComponent={() => DetailScreen} />
      <Stack.Screen name="History" getComponent={() => HistoryScreen} />
      <Stack.Screen name="HomeShortcuts" getComponent={() => HomeShortcutsScreen} />
      <Stack.Screen name="Naming" getComponent={() => NamingScreen} />
      <Stack.Screen name="NoteEditor" getComponent={() => NoteEditorScreen} />
      <Stack.Screen name="Notes" getComponent={() => NotesScreen} />
      <Stack.Screen name="NotFound" getComponent={() => NotFoundScreen} />
      <Stack.Screen name="Onboarding" getComponent={() => OnboardingScreen} />
      <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
      <Stack.Screen name="Progress" getComponent={() => ProgressScreen} />
      <Stack.Screen name="Recite" getComponent={() => ReciteScreen} />
      <Stack.Screen name="Round" getComponent={() => RoundScreen} />
      <Stack.Screen
        name="Search"
        getComponent={() => SearchScreen}
        getId={({ params }) => params?.q}
      />
      <Stack.Screen name="ShareCard" getComponent={() => ShareCardScreen} />
      <Stack.Screen name="ShortcutGuide" getComponent={() => ShortcutGuideScreen} />
      <Stack.Screen name="Shortlist" getComponent={() => ShortlistScreen} />
      <Stack.Screen name="Stats" getComponent={() => StatsScreen} />
      <Stack.Screen name="SurnamePicker" getComponent={() => SurnamePickerScreen} />
      <Stack.Screen name="UsageGuide" getComponent={() => UsageGuideScreen} />
      <Stack.Screen name="WidgetGuide" getComponent={() => WidgetGuideScreen} />
      <Stack.Group screenOptions={DRAWING_SCREEN_OPTIONS}>
        <Stack.Screen name="Handwriting" getComponent={() => HandwritingScreen} />
        <Stack.Screen name="Tracer" getComponent={() => TracerScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
