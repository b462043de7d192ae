import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { JapaneseLine } from '@tabimikan/core';

export type TabParamList = {
  Home: undefined;
  Levels: undefined;
  Profile: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Level: { levelId: string };
  /** With `shouldStart`, the screen acts as if Practice was tapped, then clears the parameter. */
  SubScene: { subSceneId: string; shouldStart?: boolean };
  Preview: { subSceneId: string };
  /** Shows the active session. */
  Practice: undefined;
  Result: { historyIndex: number };
  /** `subSceneId` is the practice to start after a purchase. */
  Paywall: { subSceneId: string | null };
  History: undefined;
  Transcript: { historyIndex: number };
  Corrections: undefined;
  Review: undefined;
  Phrasebook: { shouldFocusSearch: boolean };
  PhraseDisplay: { line: JapaneseLine };
  Emergency: undefined;
  PrivacySettings: undefined;
  LegalDocument: { documentId: 'privacy' | 'terms' };
  About: undefined;
  Licenses: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type StackNavigation = ScreenProps<keyof StackParamList>['navigation'];

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  ScreenProps<'Tabs'>
>;
