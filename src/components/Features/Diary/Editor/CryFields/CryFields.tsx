import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {EntryEditorState} from '../../../../../hooks/useEntryEditor';
import {formatCryHeadline} from '../../../../../i18n/formatCry';
import Text from '../../../../UI/Text';
import HelpLink from '../../../Help/HelpLink';
import StartTimeField from '../StartTimeField';

type Props = {editor: EntryEditorState};

/** The stored result of a cry check. Only its time and note can be edited. */
export default function CryFields({editor: {entry}}: Props): ReactElement | null {
  const {t} = useTranslation();
  if (entry?.type !== 'cry') {
    return null;
  }
  return (
    <>
      <Text variant="title1" align="center">
        {formatCryHeadline(entry.topReason, entry.scores[entry.topReason])}
      </Text>
      <Text variant="bodySmall" color="textSecondary" align="center">
        {t('diary.editor.cryFootnote')}
      </Text>
      <HelpLink align="center" />
      <StartTimeField />
    </>
  );
}
