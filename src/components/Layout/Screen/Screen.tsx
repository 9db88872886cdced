import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {type ReactElement, type ReactNode, useContext} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useLayout} from '../../../hooks/useLayout';
import {sizes, spacing} from '../../../theme';
import FormScrollView from '../FormScrollView';
import GradientBackground from '../GradientBackground';
import {styles} from './styles';

type Props = {
  children?: ReactNode;
  /** Pinned above the content. */
  header?: ReactNode;
  /** Pinned below the content. */
  footer?: ReactNode;
  /** Keeps the content and footer above the keyboard. Other screens stay still behind a sheet's. */
  hasTextInput?: boolean;
  /** Set it to false when the content has its own list. */
  isScrollable?: boolean;
  /** Gives the header and content the full width instead of one centred column. */
  isWide?: boolean;
  /** Darkens the gradient. */
  isDimmed?: boolean;
  /** Set it on a tab that has hidden the tab bar, so the content clears the home indicator. */
  isTabBarHidden?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
};

export default function Screen({
  children,
  header,
  footer,
  hasTextInput = false,
  isScrollable = true,
  isWide = false,
  isDimmed = false,
  isTabBarHidden = false,
  contentStyle,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const {screenMargin} = useLayout();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined && !isTabBarHidden;
  const safeAreaStyle = {
    paddingTop: Math.max(insets.top, spacing.sm),
    paddingBottom: hasTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const narrowStyle = {maxWidth: sizes.maxColumnWidth + 2 * screenMargin};
  const columnStyle = [styles.column, {paddingHorizontal: screenMargin}, !isWide && narrowStyle];

  return (
    <View style={styles.fill}>
      <GradientBackground />
      {isDimmed && <View style={styles.dimmer} />}
      <KeyboardAvoidingView
        behavior="padding"
        enabled={hasTextInput}
        keyboardVerticalOffset={-safeAreaStyle.paddingBottom}
        style={styles.fill}>
        <View style={[styles.fill, safeAreaStyle]}>
          {header ? <View style={[columnStyle, styles.header]}>{header}</View> : null}
          {isScrollable ? (
            <FormScrollView
              contentStyle={[columnStyle, styles.content, styles.scrollContent, contentStyle]}>
              {children}
            </FormScrollView>
          ) : (
            <View style={[columnStyle, styles.content, styles.fill, contentStyle]}>{children}</View>
          )}
          {footer ? <View style={[columnStyle, narrowStyle, styles.footer]}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}
