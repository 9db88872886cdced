import {memo, type ReactElement, useMemo} from 'react';
import {View} from 'react-native';
import {useMarkdown} from 'react-native-marked';
import {MarkdownRenderer, type MarkdownVariant} from './MarkdownRenderer';
import {styles} from './styles';

type Props = {markdown: string; variant?: MarkdownVariant};

/** Renders untrusted Markdown. Links, images and HTML become plain text, so nothing loads or opens. */
function MarkdownText({markdown, variant = 'body'}: Props): ReactElement {
  const renderer = useMemo(() => new MarkdownRenderer(variant), [variant]);
  const blocks = useMarkdown(markdown, {renderer});
  return <View style={styles[variant]}>{blocks}</View>;
}

export default memo(MarkdownText);
