import type {ReactElement} from 'react';
import {Trans, useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {NeedEvidence} from '../../../../domain/cry/ranking/types';
import {useLayout} from '../../../../hooks/useLayout';
import {formatDuration} from '../../../../i18n/formatDuration';
import {colors, entryColors} from '../../../../theme';
import Text from '../../../UI/Text';
import {MAX_BAR_WIDTH, styles} from './styles';

type Props = {evidence: NeedEvidence};

/** The time since a need was last met, beside its usual interval. */
export default function NeedEvidenceRow({
  evidence: {need, elapsedMinutes, usualMinutes, usualSource},
}: Props): ReactElement {
  const {t} = useTranslation();
  const {hasLargeText} = useLayout();
  const widthPerMinute = MAX_BAR_WIDTH / Math.max(elapsedMinutes, usualMinutes);
  const bars = [
    {
      label: t('cry.evidence.now'),
      width: elapsedMinutes * widthPerMinute,
      backgroundColor: entryColors[need],
    },
    {
      label: t('cry.evidence.usual'),
      width: usualMinutes * widthPerMinute,
      backgroundColor: colors.fieldBorder,
    },
  ];
  return (
    <View style={!hasLargeText && styles.row}>
      <View accessible style={!hasLargeText && styles.text}>
        <Text variant="bodySmall">
          <Trans
            i18nKey={`cry.evidence.${need}.elapsed`}
            values={{duration: formatDuration(elapsedMinutes)}}
            components={{bold: <Text variant="bodySmall" weight="bold" />}}
          />
        </Text>
        <Text variant="bodySmall">
          {t(`cry.evidence.${need}.${usualSource}`, {duration: formatDuration(usualMinutes)})}
        </Text>
      </View>
      <View aria-hidden style={styles.bars}>
        {bars.map(({label, ...barStyle}) => (
          <View key={label} style={styles.row}>
            <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
              {label}
            </Text>
            <View style={styles.track}>
              <View style={[styles.bar, barStyle]} />
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}
