import SparkleIcon from 'lucide-react-native/icons/sparkle';
import type {ReactNode} from 'react';
import {Text as NativeText, type TextStyle, View, type ViewStyle} from 'react-native';
import {Renderer} from 'react-native-marked';
import {colors, typography} from '../../../theme';
import Card from '../Card';
import Divider from '../Divider';
import Text from '../Text';
import {styles} from './styles';

export type MarkdownVariant = 'body' | 'bodyLarge';

type Content = string | ReactNode[];

/** Draws tokens with the app's components, ignoring the library's styles. A block quote is a card. */
export class MarkdownRenderer extends Renderer {
  constructor(private readonly variant: MarkdownVariant) {
    super();
  }

  /** The parser passes an array for a whole run of inline tokens, and a string for one token in it. */
  text(content: Content): ReactNode {
    return typeof content === 'string' ? this.renderSpan(content) : this.renderTextBlock(content);
  }

  paragraph(children: ReactNode[]): ReactNode {
    return <View key={this.getKey()}>{children}</View>;
  }

  heading(content: Content, _style?: TextStyle, depth = 1): ReactNode {
    return depth <= 2 ? (
      <Text
        key={this.getKey()}
        role="heading"
        variant={this.variant === 'bodyLarge' ? 'title2' : 'title3'}
        style={styles.heading}>
        {content}
      </Text>
    ) : (
      <Text key={this.getKey()} role="heading" variant="label" color="primary">
        {content}
      </Text>
    );
  }

  blockquote(children: ReactNode[]): ReactNode {
    return <Card key={this.getKey()}>{children}</Card>;
  }

  hr(): ReactNode {
    return <Divider key={this.getKey()} />;
  }

  list(
    isOrdered: boolean,
    items: ReactNode[],
    _listStyle?: ViewStyle,
    _textStyle?: TextStyle,
    startIndex = 1,
  ): ReactNode {
    return (
      <View key={this.getKey()} role="list" style={styles.rows}>
        {items.map((item, index) => (
          <View key={index} role="listitem" style={styles.row}>
            {isOrdered ? this.renderOrdinal(startIndex + index) : this.renderBullet()}
            {item}
          </View>
        ))}
      </View>
    );
  }

  listItem(children: ReactNode[]): ReactNode {
    return (
      <View key={this.getKey()} style={styles.listItem}>
        {children}
      </View>
    );
  }

  table(header: ReactNode[][], rows: ReactNode[][][]): ReactNode {
    return (
      <View key={this.getKey()} style={styles.rows}>
        {[header, ...rows].map((cells, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {cells.map(cell =>
              this.renderTextBlock(rowIndex === 0 ? [this.strong(cell)] : cell, styles.cell),
            )}
          </View>
        ))}
      </View>
    );
  }

  strong(content: Content): ReactNode {
    return this.renderSpan(content, styles.strong);
  }

  em(content: Content): ReactNode {
    return this.renderSpan(content, styles.emphasis);
  }

  /** Tildes in advice are ranges or estimates ("6~8 feeds of 60~90 ml"), so they stay visible. */
  del(content: Content): ReactNode {
    return this.renderSpan(['~', content, '~']);
  }

  escape(text: string): ReactNode {
    return this.renderSpan(text);
  }

  codespan(text: string): ReactNode {
    return this.renderSpan(text);
  }

  link(content: Content): ReactNode {
    return this.renderSpan(content);
  }

  code(text: string): ReactNode {
    return this.renderTextBlock(text);
  }

  html(content: Content): ReactNode {
    return this.renderTextBlock(content);
  }

  /** The inherited `linkImage` would make the image pressable. */
  linkImage(_href: string, _imageUrl: string, altText = ''): ReactNode {
    return this.renderTextBlock(altText);
  }

  image(_uri: string, altText = ''): ReactNode {
    return this.renderTextBlock(altText);
  }

  private renderTextBlock(content: Content, style?: TextStyle): ReactNode {
    return (
      <Text key={this.getKey()} selectable variant={this.variant} style={style}>
        {content}
      </Text>
    );
  }

  /** A span inherits the type and colour of the block around it. */
  private renderSpan(content: Content, style?: TextStyle): ReactNode {
    return (
      <NativeText key={this.getKey()} style={style}>
        {content}
      </NativeText>
    );
  }

  private renderOrdinal(ordinal: number): ReactNode {
    return (
      <Text variant={this.variant} weight="semiBold" color="primary" isTabular>
        {ordinal}.
      </Text>
    );
  }

  private renderBullet(): ReactNode {
    return (
      <View aria-hidden style={[styles.bullet, {height: typography[this.variant].lineHeight}]}>
        <SparkleIcon size={15} strokeWidth={0} fill={colors.primary} />
      </View>
    );
  }
}
