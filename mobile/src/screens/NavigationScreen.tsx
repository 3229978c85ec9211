import { useAppSelector } from '@spokeway/core/store/hooks';

import { NodeSequence } from '../components/route/NodeSequence';
import { Screen } from '../components/common/Screen';

export function NavigationScreen() {
  const plan = useAppSelector(state => state.ridePlan.plan);

  return (
    <Screen title={plan?.title ?? ''}>
      <NodeSequence nodes={plan?.route.nodes ?? []} layout="wrap" />
    </Screen>
  );
}
