import StethoscopeIcon from 'lucide-react-native/icons/stethoscope';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import ConfidenceBar from '../../../components/Features/Cry/ConfidenceBar';
import DisclaimerFooter from '../../../components/Features/Cry/DisclaimerFooter';
import EvidenceCard from '../../../components/Features/Cry/EvidenceCard';
import RecentFeverNotice from '../../../components/Features/Cry/RecentFeverNotice';
import ResultActions from '../../../components/Features/Cry/ResultActions';
import ResultHeader from '../../../components/Features/Cry/ResultHeader';
import SuggestionList from '../../../components/Features/Cry/SuggestionList';
import HelpLink from '../../../components/Features/Help/HelpLink';
import Columns from '../../../components/Layout/Columns';
import Screen from '../../../components/Layout/Screen';
import Notice from '../../../components/UI/Notice';
import {isUnusuallyHighPitched} from '../../../domain/cry/analysis/isUnusuallyHighPitched';
import {useActiveBaby} from '../../../hooks/babies/useActiveBaby';
import {useLayout} from '../../../hooks/useLayout';
import {useAppSelector} from '../../../hooks/useStore';
import {getBabyTextOptions} from '../../../i18n/formatBaby';
import {selectCryResult} from '../../../redux/selectors/crySelectors';
import {styles} from './styles';

export default function CryResultScreen(): ReactElement | null {
  const {t} = useTranslation();
  const {name} = getBabyTextOptions(useActiveBaby());
  const {isTwoPane} = useLayout();
  const result = useAppSelector(selectCryResult);
  if (!result) {
    return null;
  }
  return (
    <Screen isWide={isTwoPane} contentStyle={isTwoPane && styles.tabletContent}>
      <RecentFeverNotice />
      <ResultHeader result={result} />
      <Columns
        left={
          <>
            <ConfidenceBar ranking={result.ranking} />
            {isUnusuallyHighPitched(result.features) && (
              <Notice
                tone="warning"
                icon={StethoscopeIcon}
                title={t('cry.result.highPitchTitle')}
                body={t('cry.result.highPitchBody', {name})}>
                <HelpLink />
              </Notice>
            )}
            <EvidenceCard result={result} />
          </>
        }
        right={
          <>
            <SuggestionList result={result} />
            <ResultActions result={result} />
          </>
        }
      />
      <DisclaimerFooter />
    </Screen>
  );
}
