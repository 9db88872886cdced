import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import Illustration from '../Illustration';
import Text from '../Text';
import {styles} from './styles';

type Props = {
  /** An imported `.svg` file. It shrinks on short screens. */
  illustration: string;
  title: string;
  body?: string;
  titleVariant?: 'title1' | 'title2';
  /** Controls where the title wraps. */
  titleMaxWidth?: number;
  /** Shown under the text, at full width. */
  children?: ReactNode;
};

/** An illustration with a centred message, which fills the free height of its parent. */
export default function EmptyState({
  illustration,
  title,
  body,
  titleVariant = 'title2',
  titleMaxWidth,
  children,
}: Props): ReactElement {
  return (
    <View style={styles.container}>
      <Illustration xml={illustration} style={styles.illustration} />
      <View style={styles.text}>
        <Text
          role="heading"
          variant={titleVariant}
          align="center"
          style={[styles.title, {maxWidth: titleMaxWidth}]}>
          {title}
        </Text>
        {body ? (
          <Text color="textSecondary" align="center">
            {body}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}
