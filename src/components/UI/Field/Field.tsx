import type {ReactElement, ReactNode} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';
import FieldError from '../FieldError';
import Text from '../Text';
import {styles} from './styles';

export type FieldProps = {
  label: string;
  /** Secondary text opposite the label, such as "Optional". */
  hint?: string;
  error?: string | null;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  style?: StyleProp<ViewStyle>;
};

type Props = FieldProps & {children: ReactNode};

/** A control with its label above and its error below. */
export default function Field({
  label,
  hint,
  error,
  isLabelHidden = false,
  style,
  children,
}: Props): ReactElement {
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <View style={styles.labelRow}>
          <Text variant="bodySmall" weight="semiBold">
            {label}
          </Text>
          {hint ? (
            <Text variant="bodySmall" color="textSecondary">
              {hint}
            </Text>
          ) : null}
        </View>
      )}
      {children}
      <FieldError message={error} />
    </View>
  );
}
