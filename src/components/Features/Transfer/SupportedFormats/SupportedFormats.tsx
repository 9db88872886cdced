import FileArchiveIcon from 'lucide-react-native/icons/file-archive';
import FileSpreadsheetIcon from 'lucide-react-native/icons/file-spreadsheet';
import NotebookTextIcon from 'lucide-react-native/icons/notebook-text';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import IconCircle from '../../../UI/IconCircle';
import ListCard from '../../../UI/ListCard';
import ListRow from '../../../UI/ListRow';

const FORMATS = [
  {name: 'huckleberry', icon: FileSpreadsheetIcon},
  {name: 'baby-tracker', icon: FileArchiveIcon},
  {name: 'hushlet', icon: NotebookTextIcon},
] as const;

export default function SupportedFormats(): ReactElement {
  const {t} = useTranslation();
  return (
    <ListCard>
      {FORMATS.map(({name, icon}) => (
        <ListRow
          key={name}
          leading={<IconCircle icon={icon} />}
          title={t(`transfer.import.formats.${name}`)}
          subtitle={t(`transfer.import.formatHints.${name}`)}
        />
      ))}
    </ListCard>
  );
}
