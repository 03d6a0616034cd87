import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { SelectableCard } from '@/components/ui/SelectableCard';
import { useAppSelector } from '@/hooks/common/useAppStore';
import { selectNavigation, selectTarget } from '@/store/slices/navigationSlice';

import { TargetSummary } from './TargetSummary';

/** The way back to a navigation that is in progress. */
export function ActiveTargetCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const target = useAppSelector(selectTarget);
  const hasArrived = useAppSelector((state) => selectNavigation(state).arrival === 'atTarget');
  if (target === null) return null;
  return (
    <SelectableCard isSelected onPress={() => navigation.navigate('Guidance')}>
      <TargetSummary
        target={target}
        caption={t(hasArrived ? 'arrival.title' : 'navigate.active')}
      />
      <Icon name='chevron-forward' color='primary' />
    </SelectableCard>
  );
}
