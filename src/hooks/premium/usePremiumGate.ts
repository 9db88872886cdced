import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {routes} from '../../constants/routes';
import {type GatedFeature, requiresPremium} from '../../domain/premium/limits';
import {selectIsPremium} from '../../redux/selectors/premiumSelectors';
import {useAppSelector} from '../useStore';

export type PremiumGate = {
  isPremium: boolean;
  isLocked: (feature: GatedFeature) => boolean;
  /** Returns true when the user may use `feature`. Otherwise it opens the paywall. */
  requestAccess: (feature: GatedFeature) => boolean;
};

export function usePremiumGate(): PremiumGate {
  const navigation = useNavigation();
  const isPremium = useAppSelector(selectIsPremium);

  return useMemo(() => {
    function isLocked(feature: GatedFeature): boolean {
      return !isPremium && requiresPremium(feature);
    }

    function requestAccess(feature: GatedFeature): boolean {
      if (isLocked(feature)) {
        navigation.navigate(routes.PAYWALL);
        return false;
      }
      return true;
    }

    return {isPremium, isLocked, requestAccess};
  }, [isPremium, navigation]);
}
