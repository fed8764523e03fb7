import { use, type ReactNode } from 'react';
import { BenefitList } from '../../components/subscription/BenefitList';
import { BillingContext } from '../../data/subscription/BillingContext';
import { OperatorInstructions } from './OperatorInstructions';
import { StorePlans } from './StorePlans';

export function SubscriptionOffer(): ReactNode {
  const billing = use(BillingContext);
  return (
    <>
      <BenefitList />
      {billing ? <StorePlans billing={billing} /> : <OperatorInstructions />}
    </>
  );
}
