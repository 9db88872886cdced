import XIcon from 'lucide-react-native/icons/x';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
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
  return (
    <View style={[styles.container, {paddingTop: insets.top + spacing.md}]}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => onClose()}
        style={StyleSheet.absoluteFill}
      />
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[styles.panel, {paddingBottom: insets.bottom}]}>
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
        <FormScrollView contentStyle={styles.section}>{children}</FormScrollView>
        {footer ? <View style={[styles.section, styles.footer]}>{footer}</View> : null}
      </View>
    </View>
  );
}
