import type {ReactElement} from 'react';
import type {EntryEditorState} from '../../../../../hooks/diary/useEntryEditor';
import {useEntryField} from '../../../../../hooks/diary/useEntryField';
import DiaperKindTiles from '../../DiaperKindTiles';
import StartTimeChips from '../StartTimeChips';
import StartTimeField from '../StartTimeField';

type Props = {editor: EntryEditorState};

export default function DiaperFields({editor}: Props): ReactElement {
  const kind = useEntryField('kind');
  return (
    <>
      <DiaperKindTiles selectedKind={kind.value} onPress={kind.onChange} />
      <StartTimeField />
      {editor.isCurrent && <StartTimeChips />}
    </>
  );
}
