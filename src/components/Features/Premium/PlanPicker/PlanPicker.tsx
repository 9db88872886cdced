import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {type Plan, PLAN_IDS, type PlanId} from '../../../../domain/premium/types';
import type {BillingStatus} from '../../../../hooks/premium/useBillingRequest';
import {formatPurchaseLabel, formatRenewalTerms} from '../../../../i18n/formatPlan';
import Button from '../../../UI/Button';
import Card from '../../../UI/Card';
import Text from '../../../UI/Text';
import PlanCard from '../PlanCard';
import {styles} from './styles';

type Props = {
  /** Null while the plans load. */
  plans: Plan[] | null;
  status: BillingStatus;
  onPurchase: (planId: PlanId) => void;
};

function PlanSkeleton(): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.column}>
      {PLAN_IDS.map(planId => (
        <Card key={planId} style={styles.skeletonCard}>
          <View style={[styles.skeletonLine, styles.skeletonTitle]} />
          <View style={styles.skeletonLine} />
        </Card>
      ))}
      <Button
        variant="secondary"
        label={t('premium.plans.loading')}
        isLoading
        onPress={() => {}}
        style={styles.button}
      />
      <View style={styles.terms} />
    </View>
  );
}

/** The plans, the purchase button and the terms of the selected plan. */
export default function PlanPicker({plans, status, onPurchase}: Props): ReactElement {
  const {t} = useTranslation();
  const [selectedId, setSelectedId] = useState<PlanId>('weekly');
  const selectedPlan = plans?.find(plan => plan.id === selectedId);
  const isPurchasing = status === 'purchasing';

  if (!plans || !selectedPlan) {
    return <PlanSkeleton />;
  }
  return (
    <View style={styles.column}>
      <View role="radiogroup" aria-label={t('premium.plans.label')} style={styles.column}>
        {plans.map(plan => (
          <PlanCard
            key={plan.id}
            plan={plan}
            isSelected={plan === selectedPlan}
            isDisabled={isPurchasing && plan !== selectedPlan}
            onPress={() => setSelectedId(plan.id)}
          />
        ))}
      </View>
      <Button
        label={isPurchasing ? t('premium.purchasing') : formatPurchaseLabel(selectedPlan)}
        isLoading={isPurchasing}
        isDisabled={status === 'restoring'}
        onPress={() => onPurchase(selectedId)}
        style={styles.button}
      />
      <Text
        variant="caption"
        weight="regular"
        color="textSecondary"
        align="center"
        style={styles.terms}>
        {formatRenewalTerms(selectedPlan)}
      </Text>
    </View>
  );
}
