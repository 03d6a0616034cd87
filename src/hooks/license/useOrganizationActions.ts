import { useTranslation } from 'react-i18next';

import { formatApiError } from '@/formatters/formatApiError';
import { getResultErrorCode, type MutationResult } from '@/store/api/apiError';
import type { Member } from '@/store/api/generatedApi';
import {
  useAddDomainMutation,
  useRemoveDomainMutation,
  useRemoveSeatMutation,
  useUpdateSeatMutation,
} from '@/store/api/seatsApi';
import { selectUserId } from '@/store/slices/sessionSlice';

import { showToast } from '../common/showToast';
import { useAppSelector } from '../common/useAppStore';
import { useConfirm } from '../common/useConfirm';
import { useConfirmDeletion } from '../common/useConfirmDeletion';

interface OrganizationActions {
  /** Whether a change that this hook's caller started is pending. */
  isChanging: boolean;
  handleToggleAdministrator(member: Member): void;
  handleRemoveMember(member: Member): void;
  handleAddDomain(domain: string): void;
  handleRemoveDomain(domain: string): void;
}

export function useOrganizationActions(): OrganizationActions {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  const confirmDeletion = useConfirmDeletion();
  const userId = useAppSelector(selectUserId);
  const [updateSeat, seatUpdate] = useUpdateSeatMutation();
  const [removeSeat, seatRemoval] = useRemoveSeatMutation();
  const [addDomain, domainAddition] = useAddDomainMutation();
  const [removeDomain, domainRemoval] = useRemoveDomainMutation();
  const changes = [seatUpdate, seatRemoval, domainAddition, domainRemoval];

  function reportFailure(result: MutationResult): void {
    const errorCode = getResultErrorCode(result);
    if (errorCode === null) return;
    const message = formatApiError(errorCode, t);
    showToast({ tone: 'danger', title: t('seats.changeFailed'), message });
  }

  function confirmRemoval(title: string, message: string): Promise<boolean> {
    return confirmDeletion({ title, message, confirmLabel: t('seats.remove') });
  }

  function confirmResignation(): Promise<boolean> {
    return requestConfirmation({
      icon: 'shield-outline',
      tone: 'warning',
      title: t('seats.resignTitle'),
      message: t('seats.resignMessage'),
      confirmLabel: t('seats.resign'),
    });
  }

  return {
    isChanging: changes.some((change) => change.isLoading),
    async handleToggleAdministrator({ id, isAdmin }) {
      if (id === userId && !(await confirmResignation())) return;
      reportFailure(await updateSeat({ memberId: id, seatUpdate: { isAdmin: !isAdmin } }));
    },
    async handleRemoveMember({ id, email }) {
      if (await confirmRemoval(t('seats.removeTitle'), t('seats.removeMessage', { email }))) {
        reportFailure(await removeSeat({ memberId: id }));
      }
    },
    async handleAddDomain(domain) {
      reportFailure(await addDomain({ domainRequest: { domain } }));
    },
    async handleRemoveDomain(domain) {
      if (await confirmRemoval(t('domains.removeTitle', { domain }), t('domains.removeMessage'))) {
        reportFailure(await removeDomain({ domain: encodeURIComponent(domain) }));
      }
    },
  };
}
