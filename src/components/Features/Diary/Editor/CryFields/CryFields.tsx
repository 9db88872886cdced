import {sort} from 'd3-array';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {CRY_REASONS} from '../../../../../domain/cry/types';
import type {EntryEditorState} from '../../../../../hooks/diary/useEntryEditor';
import {formatCryHeadline} from '../../../../../i18n/formatCry';
import Illustration from '../../../../UI/Illustration';
import Text from '../../../../UI/Text';
import {REASON_APPEARANCE} from '../../../Cry/reasonAppearance';
import HelpLink from '../../../Help/HelpLink';
import StartTimeField from '../StartTimeField';
import {styles} from './styles';

type Props = {editor: EntryEditorState};

/** The stored result of a cry check. Only its time and note can be edited. */
export default function CryFields({editor: {entry}}: Props): ReactElement | null {
  const {t} = useTranslation();
  if (entry?.type !== 'cry') {
    return null;
  }
  const {topReason, scores} = entry;
  const otherReasons = CRY_REASONS.filter(reason => reason !== topReason);
  const [secondReason] = sort(otherReasons, reason => -scores[reason]);
  return (
    <>
      <View style={styles.result}>
        <Illustration xml={REASON_APPEARANCE[topReason].art} size={112} />
        <Text variant="title1" align="center">
          {formatCryHeadline(topReason, scores[topReason])}
        </Text>
        <Text align="center">
          {t('diary.editor.secondReason', {reason: t(`cry.reasons.${secondReason}`)})}
        </Text>
      </View>
      <Text variant="bodySmall" color="textSecondary" align="center">
        {t('diary.editor.cryFootnote')}
      </Text>
      <HelpLink align="center" />
      <StartTimeField />
    </>
  );
}
