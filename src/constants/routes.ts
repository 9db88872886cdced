import type {NavigatorScreenParams, RouteProp} from '@react-navigation/native';

export const routes = {
  WELCOME: 'Welcome',
  BABY_DETAILS: 'BabyDetails',
  DISCLAIMER: 'Disclaimer',
  TRACKING: 'Tracking',
  TABS: 'Tabs',
  CRY: 'Cry',
  DIARY: 'Diary',
  SLEEP: 'Sleep',
  SOUNDS: 'Sounds',
  MORE: 'More',
  MORE_MENU: 'MoreMenu',
  CRY_RESULT: 'CryResult',
  HELP: 'Help',
  ADD_ENTRY: 'AddEntry',
  QUICK_LOG: 'QuickLog',
  ENTRY_EDITOR: 'EntryEditor',
  MIXER: 'Mixer',
  MIXES: 'Mixes',
  MILESTONES: 'Milestones',
  MILESTONE_EDITOR: 'MilestoneEditor',
  ARTICLES: 'Articles',
  ARTICLE_READER: 'ArticleReader',
  ASSISTANT: 'Assistant',
  ASSISTANT_DISCLOSURE: 'AssistantDisclosure',
  PAYWALL: 'Paywall',
  GROWTH: 'Growth',
  DOCTOR_SUMMARY: 'DoctorSummary',
  BABY_PROFILE: 'BabyProfile',
  BABY_SWITCHER: 'BabySwitcher',
  TRANSFER: 'Transfer',
  IMPORT: 'Import',
  RESTORE: 'Restore',
  PRIVACY: 'Privacy',
  ABOUT: 'About',
  DOCUMENT: 'Document',
  LICENSES: 'Licenses',
} as const;

export type EditableEntryType =
  'sleep' | 'feed' | 'diaper' | 'solids' | 'temperature' | 'weight' | 'medicine' | 'pumping';

export type DocumentId = 'cryCheck' | 'sources' | 'privacyPolicy' | 'terms' | 'credits';

export type TabParamList = {
  Cry: undefined;
  Diary: undefined;
  Sleep: undefined;
  Sounds: undefined;
  More: undefined;
};

export type StackParamList = {
  Welcome: undefined;
  BabyDetails: undefined;
  Disclaimer: undefined;
  Tracking: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  MoreMenu: undefined;
  CryResult: undefined;
  Help: undefined;
  /** `date` is the diary day on screen, `yyyy-MM-dd`. */
  AddEntry: {date?: string} | undefined;
  QuickLog: {type: 'feed' | 'diaper'};
  EntryEditor:
    {entryId: string} | {type: EditableEntryType; date?: string; method?: 'breast' | 'bottle'};
  Mixer: undefined;
  Mixes: undefined;
  Milestones: undefined;
  MilestoneEditor: {milestoneId: string};
  Articles: undefined;
  ArticleReader: {articleId: string};
  Assistant: undefined;
  AssistantDisclosure: undefined;
  Paywall: undefined;
  Growth: undefined;
  DoctorSummary: undefined;
  /** A null `babyId` adds a baby. */
  BabyProfile: {babyId: string | null};
  BabySwitcher: undefined;
  Transfer: undefined;
  Import: undefined;
  Restore: undefined;
  Privacy: undefined;
  About: undefined;
  Document: {documentId: DocumentId};
  Licenses: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = {
  route: RouteProp<StackParamList, Name>;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
