import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import ChevronUpIcon from 'lucide-react-native/icons/chevron-up';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {SkipReason} from '../../../../domain/transfer/errors';
import type {SkippedRow} from '../../../../domain/transfer/import/types';
import {colors, sizes} from '../../../../theme';
import Button from '../../../UI/Button';
import ListRow from '../../../UI/ListRow';
import Text from '../../../UI/Text';
import Touchable from '../../../UI/Touchable';
import {styles} from './styles';

type Props = {reason: SkipReason; rows: SkippedRow[]};

const PAGE_SIZE = 25;

/** One reason for skipping, which expands to its rows. */
export default function SkippedRowGroup({reason, rows}: Props): ReactElement {
  const {t} = useTranslation();
  const [visibleCount, setVisibleCount] = useState(0);
  const isExpanded = visibleCount > 0;
  const ChevronIcon = isExpanded ? ChevronUpIcon : ChevronDownIcon;

  return (
    <View>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setVisibleCount(isExpanded ? 0 : PAGE_SIZE)}>
        <ListRow
          title={t(`transfer.import.skipReasons.${reason}`)}
          value={t('transfer.count', {count: rows.length})}
          trailing={<ChevronIcon size={sizes.iconSmall} color={colors.textSecondary} />}
        />
      </Touchable>
      {isExpanded && (
        <View style={styles.rows}>
          {rows.slice(0, visibleCount).map(({fileName, rowNumber, value, excerpt}) => (
            <View key={`${fileName}:${rowNumber}`} accessible>
              <Text variant="bodySmall" weight="semiBold">
                {[fileName, t('transfer.import.rowNumber', {rowNumber}), value]
                  .filter(Boolean)
                  .join(' · ')}
              </Text>
              <Text variant="caption" color="textSecondary">
                {excerpt}
              </Text>
            </View>
          ))}
          {visibleCount < rows.length && (
            <Button
              variant="link"
              label={t('transfer.import.showMore')}
              onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
            />
          )}
        </View>
      )}
    </View>
  );
}
