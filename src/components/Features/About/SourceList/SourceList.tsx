import type {ReactElement} from 'react';
import type {Source} from '../../../../domain/about/sources';
import ListCard from '../../../UI/ListCard';
import ListRow from '../../../UI/ListRow';
import ExternalLinkRow from '../ExternalLinkRow';

type Props = {sources: Source[]};

export default function SourceList({sources}: Props): ReactElement {
  return (
    <ListCard>
      {sources.map(({id, subject, publisher, url}) =>
        url ? (
          <ExternalLinkRow key={id} title={subject} subtitle={publisher} url={url} />
        ) : (
          <ListRow key={id} title={subject} subtitle={publisher} />
        ),
      )}
    </ListCard>
  );
}
