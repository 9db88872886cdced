import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {colors, sizes} from '../../../theme';
import type {IconComponent} from '../icons';
import Text from '../Text';
import {styles} from './styles';

type Props = {
  title: string;
  body?: string;
  tone?: 'primary' | 'success' | 'warning' | 'danger';
  icon?: IconComponent;
  /** Shown under the text, such as a link or a retry button. */
  children?: ReactNode;
};

/** An inline message. Warnings and errors are announced. */
export default function Notice({
  title,
  body,
  tone = 'danger',
  icon: Icon = TriangleAlertIcon,
  children,
}: Props): ReactElement {
  useAnnouncement(tone === 'danger' || tone === 'warning' ? title : null, {isQueued: true});
  return (
    <View style={[styles.notice, {borderColor: `${colors[tone]}73`}]}>
      <Icon size={sizes.icon} color={colors[tone]} />
      <View style={styles.content}>
        <Text variant="label" color={tone}>
          {title}
        </Text>
        {body ? <Text variant="bodySmall">{body}</Text> : null}
        {children}
      </View>
    </View>
  );
}
