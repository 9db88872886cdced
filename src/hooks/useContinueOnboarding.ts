import {useNavigation} from '@react-navigation/native';
import {selectNextOnboardingStep} from '../redux/selectors/onboardingSelectors';
import {useAppStore} from './useStore';

/** Returns a function that opens the first incomplete step. With none left, RootNavigator shows the tabs. */
export function useContinueOnboarding(): () => void {
  const navigation = useNavigation();
  const store = useAppStore();
  return () => {
    const step = selectNextOnboardingStep(store.getState());
    if (step) {
      navigation.navigate(step);
    }
  };
}
