import {type StackNavigationOptions, TransitionPresets} from '@react-navigation/stack';
import {Easing} from 'react-native';
import {colors, durationsMs} from '../theme';

type ScreenOptions = Record<'pushed' | 'modal' | 'sheet', StackNavigationOptions>;

function getSheetOptions(isMotionReduced: boolean): StackNavigationOptions {
  return {
    presentation: 'transparentModal',
    gestureEnabled: false,
    cardOverlayEnabled: true,
    transitionSpec: {
      open: {
        animation: 'timing',
        config: {duration: durationsMs.sheetOpen, easing: Easing.out(Easing.cubic)},
      },
      close: {animation: 'timing', config: {duration: durationsMs.sheetClose}},
    },
    cardStyleInterpolator: ({current: {progress}, layouts}) => ({
      overlayStyle: {backgroundColor: colors.scrim, opacity: progress},
      cardStyle: isMotionReduced
        ? {opacity: progress}
        : {
            transform: [
              {
                translateY: progress.interpolate({
                  inputRange: [0, 1],
                  outputRange: [layouts.screen.height, 0],
                }),
              },
            ],
          },
    }),
  };
}

/** Returns the options of each kind of route. With reduced motion, every transition is a fade. */
export function getScreenOptions(isMotionReduced: boolean): ScreenOptions {
  const fade = isMotionReduced ? TransitionPresets.ModalFadeTransition : {};
  return {
    pushed: {headerShown: false, cardStyle: {flex: 1}, ...fade},
    modal: {...TransitionPresets.ModalSlideFromBottomIOS, ...fade},
    sheet: getSheetOptions(isMotionReduced),
  };
}
