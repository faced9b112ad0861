import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AcademyMode } from './academyModes';
import type { BucketAddress, Dimension } from './dimensions';

export type TabParamList = {
  Home: undefined;
  Browse: undefined;
  Study: undefined;
  Favourites: undefined;
  Settings: undefined;
};

interface SurnameParams {
  surnameId: number;
}

export type RootParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Academy: undefined;
  AppIcon: undefined;
  /** The list starts scrolled to `surnameId`. */
  Bucket: BucketAddress & Partial<SurnameParams>;
  Credits: undefined;
  DataHub: undefined;
  /** Previous and Next stay within the surname's bucket of `dimension`. */
  Detail: SurnameParams & { dimension?: Dimension };
  Handwriting: undefined;
  History: undefined;
  HomeShortcuts: undefined;
  Naming: Partial<SurnameParams> | undefined;
  /** Without `noteId`, the editor opens the surname's latest note or starts a new one. */
  NoteEditor: SurnameParams & { noteId?: string };
  Notes: undefined;
  NotFound: undefined;
  Onboarding: undefined;
  Privacy: undefined;
  Progress: undefined;
  Recite: { line?: number } | undefined;
  Round: { mode: AcademyMode };
  Search: { q?: string } | undefined;
  ShareCard: SurnameParams;
  ShortcutGuide: undefined;
  Shortlist: undefined;
  Stats: undefined;
  SurnamePicker: { purpose: 'mySurname' | 'naming' };
  Tracer: SurnameParams;
  UsageGuide: undefined;
  WidgetGuide: undefined;
};

export type ScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  Name
>;

type AppParamList = RootParamList;

// This declaration types useNavigation, in the form that React Navigation documents.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends AppParamList {}
  }
}
