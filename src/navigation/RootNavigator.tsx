import {DarkTheme, NavigationContainer, type Theme} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useAppSelector} from '../hooks/useStore';
import {selectIsOnboarded} from '../redux/selectors/onboardingSelectors';
import {colors} from '../theme';
import MainNavigator from './MainNavigator';
import OnboardingNavigator from './OnboardingNavigator';

const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {...DarkTheme.colors, background: colors.backgroundMiddle},
};

export default function RootNavigator(): ReactElement {
  const isOnboarded = useAppSelector(selectIsOnboarded);
  // The key unmounts every screen at once when the data is deleted, so none renders without a baby.
  return (
    <NavigationContainer key={String(isOnboarded)} theme={navigationTheme}>
      {isOnboarded ? <MainNavigator /> : <OnboardingNavigator />}
    </NavigationContainer>
  );
}
