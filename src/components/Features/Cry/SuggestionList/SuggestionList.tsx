import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {CryCheckResult} from '../../../../domain/cry/cryCheck';
import {listSuggestions} from '../../../../domain/cry/suggestions';
import {useSuggestionActions} from '../../../../hooks/cry/useSuggestionActions';
import ListCard from '../../../UI/ListCard';
import Text from '../../../UI/Text';
import SuggestionRow from '../SuggestionRow';
import {styles} from './styles';

type Props = {result: CryCheckResult};

export default function SuggestionList({result}: Props): ReactElement {
  const {t} = useTranslation();
  const actions = useSuggestionActions(result);
  const suggestions = listSuggestions(result.ranking.topReason, result.ranking.secondReason);
  return (
    <View style={styles.section}>
      <Text role="heading" variant="title3">
        {t('cry.suggestionsTitle')}
      </Text>
      <ListCard>
        {suggestions.map((suggestion, index) => (
          <SuggestionRow
            key={suggestion}
            suggestion={suggestion}
            action={actions[suggestion]}
            isPrimary={index === 0}
          />
        ))}
      </ListCard>
    </View>
  );
}
