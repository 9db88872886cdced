import type {ReactElement} from 'react';
import corpusCredits from '../../../../assets/content/cryCorpusCredits.json';
import ListCard from '../../../UI/ListCard';
import ExternalLinkRow from '../ExternalLinkRow';

export default function CorpusCreditList(): ReactElement {
  return (
    <ListCard>
      {corpusCredits.map(({name, author, license, url}) => (
        <ExternalLinkRow key={name} title={name} subtitle={`${author} · ${license}`} url={url} />
      ))}
    </ListCard>
  );
}
