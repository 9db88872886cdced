import {createStackNavigator} from '@react-navigation/stack';
import type {ReactElement} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import AddEntrySheet from '../components/Modals/AddEntrySheet';
import BabySwitcherSheet from '../components/Modals/BabySwitcherSheet';
import EntryEditorSheet from '../components/Modals/EntryEditorSheet';
import MilestoneEditorSheet from '../components/Modals/MilestoneEditorSheet';
import MixerSheet from '../components/Modals/MixerSheet';
import MixesSheet from '../components/Modals/MixesSheet';
import QuickLogSheet from '../components/Modals/QuickLogSheet';
import {routes, type StackParamList} from '../constants/routes';
import AboutScreen from '../screens/About/AboutScreen';
import DocumentScreen from '../screens/About/DocumentScreen';
import LicensesScreen from '../screens/About/LicensesScreen';
import ArticleReaderScreen from '../screens/Articles/ArticleReaderScreen';
import AssistantDisclosureScreen from '../screens/Assistant/AssistantDisclosureScreen';
import AssistantScreen from '../screens/Assistant/AssistantScreen';
import BabyProfileScreen from '../screens/Babies/BabyProfileScreen';
import CryResultScreen from '../screens/Cry/CryResultScreen';
import DoctorSummaryScreen from '../screens/DoctorSummary/DoctorSummaryScreen';
import GrowthScreen from '../screens/Growth/GrowthScreen';
import HelpScreen from '../screens/Help/HelpScreen';
import PaywallScreen from '../screens/Premium/PaywallScreen';
import PrivacyScreen from '../screens/Settings/PrivacyScreen';
import ImportScreen from '../screens/Transfer/ImportScreen';
import RestoreScreen from '../screens/Transfer/RestoreScreen';
import TransferScreen from '../screens/Transfer/TransferScreen';
import {getScreenOptions} from './screenOptions';
import TabNavigator from './TabNavigator';

const Stack = createStackNavigator<StackParamList>();

export default function MainNavigator(): ReactElement {
  const options = getScreenOptions(useReducedMotion());
  return (
    <Stack.Navigator screenOptions={options.pushed}>
      <Stack.Screen name={routes.TABS} component={TabNavigator} />
      <Stack.Screen name={routes.HELP} component={HelpScreen} />
      <Stack.Screen name={routes.ARTICLE_READER} component={ArticleReaderScreen} />

      <Stack.Screen name={routes.ASSISTANT_DISCLOSURE} component={AssistantDisclosureScreen} />
      <Stack.Screen name={routes.GROWTH} component={GrowthScreen} />
      <Stack.Screen name={routes.DOCTOR_SUMMARY} component={DoctorSummaryScreen} />
      <Stack.Screen name={routes.TRANSFER} component={TransferScreen} />
      <Stack.Screen name={routes.IMPORT} component={ImportScreen} />
      <Stack.Screen name={routes.RESTORE} component={RestoreScreen} />
      <Stack.Screen name={routes.PRIVACY} component={PrivacyScreen} />
      <Stack.Screen name={routes.ABOUT} component={AboutScreen} />
      <Stack.Screen name={routes.DOCUMENT} component={DocumentScreen} />
      <Stack.Screen name={routes.LICENSES} component={LicensesScreen} />
      {/* A back swipe would bypass the discard question. */}
      <Stack.Group screenOptions={{gestureEnabled: false}}>
        <Stack.Screen name={routes.BABY_PROFILE} component={BabyProfileScreen} />
        <Stack.Screen name={routes.ASSISTANT} component={AssistantScreen} />
      </Stack.Group>
      <Stack.Group screenOptions={options.modal}>
        <Stack.Screen name={routes.CRY_RESULT} component={CryResultScreen} />
        <Stack.Screen name={routes.PAYWALL} component={PaywallScreen} />
      </Stack.Group>
      <Stack.Group screenOptions={options.sheet}>
        <Stack.Screen name={routes.ADD_ENTRY} component={AddEntrySheet} />
        <Stack.Screen name={routes.QUICK_LOG} component={QuickLogSheet} />
        <Stack.Screen name={routes.ENTRY_EDITOR} component={EntryEditorSheet} />
        <Stack.Screen name={routes.MIXER} component={MixerSheet} />
        <Stack.Screen name={routes.MIXES} component={MixesSheet} />
        <Stack.Screen name={routes.MILESTONE_EDITOR} component={MilestoneEditorSheet} />
        <Stack.Screen name={routes.BABY_SWITCHER} component={BabySwitcherSheet} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
