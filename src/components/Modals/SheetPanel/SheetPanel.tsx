import XIcon from 'lucide-react-native/icons/x';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import {GestureDetector, GestureHandlerRootView} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSwipeToClose} from '../../../hooks/useSwipeToClose';
import {spacing} from '../../../theme';
import FormScrollView from '../../Layout/FormScrollView';
import IconButton from '../../UI/IconButton';
import type {IconComponent} from '../../UI/icons';
import Text from '../../UI/Text';
import {styles} from './styles';

export type SheetContentProps = {
  /** The heading and the accessible name. */
  title: string;
  subtitle?: string;
  /** Shown before the title, such as an IconCircle. */
  leading?: ReactNode;
  isHeaderHidden?: boolean;
  closeIcon?: IconComponent;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
};

type Props = SheetContentProps & {onClose: () => void};

/** The surface of a sheet, as tall as its content, at the bottom of its parent. */
export default function SheetPanel({
  title,
  subtitle,
  leading,
  isHeaderHidden = false,
  closeIcon = XIcon,
  footer,
  children,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const {gesture, dragStyle} = useSwipeToClose(onClose);

  // On Android, a native modal is outside the app's GestureHandlerRootView.
  return (
    <GestureHandlerRootView style={[styles.container, {paddingTop: insets.top + spacing.md}]}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => onClose()}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[styles.panel, {paddingBottom: insets.bottom}, dragStyle]}>
        <GestureDetector gesture={gesture}>
          <View collapsable={false}>
            <View style={styles.handle} />
            {!isHeaderHidden && (
              <View style={styles.header}>
                {leading}
                <View style={styles.titles}>
                  <Text role="heading" variant="title2" numberOfLines={2}>
                    {title}
                  </Text>
                  {subtitle ? (
                    <Text variant="bodySmall" color="textSecondary">
                      {subtitle}
                    </Text>
                  ) : null}
                </View>
                <IconButton icon={closeIcon} label={t('common.close')} onPress={onClose} />
              </View>
            )}
          </View>
        </GestureDetector>
        <FormScrollView contentStyle={styles.section}>{children}</FormScrollView>
        {footer ? <View style={[styles.section, styles.footer]}>{footer}</View> : null}
      </Animated.View>
    </GestureHandlerRootView>
  );
}
