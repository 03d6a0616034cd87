import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu, type MenuAction } from '@/components/ui/ActionMenu';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { RowSpinner } from '@/components/ui/RowSpinner';
import { joinDetails } from '@/domain/text/joinDetails';
import { useOrganizationActions } from '@/hooks/license/useOrganizationActions';
import type { Member } from '@/store/api/generatedApi';

const STATUS_ICONS = {
  administrator: { icon: 'shield-checkmark-outline', tone: 'primary' },
  member: { icon: 'person-outline', tone: 'neutral' },
  pending: { icon: 'mail-outline', tone: 'warning' },
} as const;

interface MemberRowProps {
  member: Member;
  isCurrentUser: boolean;
}

export function MemberRow({ member, isCurrentUser }: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  const { isChanging, handleToggleAdministrator, handleRemoveMember } = useOrganizationActions();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { email, isAdmin, isPending } = member;
  const role = isAdmin ? 'administrator' : 'member';
  // A whole address rarely fits on one line, and would wrap at an arbitrary letter.
  const [localPart, domain] = email.split('@');
  const status = joinDetails([
    isAdmin && t('seats.administrator'),
    isCurrentUser && t('seats.you'),
    isPending && t('seats.pending'),
  ]);

  const actions: MenuAction[] = [
    {
      icon: 'shield-checkmark-outline',
      label: t(isAdmin ? 'seats.demote' : 'seats.promote'),
      caption: t(isAdmin ? 'seats.demoteCaption' : 'seats.promoteCaption'),
      onPress: () => handleToggleAdministrator(member),
    },
    {
      icon: 'person-remove-outline',
      label: t('seats.removeMember'),
      isDestructive: true,
      onPress: () => handleRemoveMember(member),
    },
  ];
  const menuButton = (
    <IconButton
      icon='ellipsis-horizontal'
      color='textSecondary'
      label={t('seats.openMenu', { email })}
      onPress={() => setIsMenuOpen(true)}
    />
  );

  return (
    <>
      <ListRow
        {...STATUS_ICONS[isPending ? 'pending' : role]}
        title={localPart}
        caption={`@${domain}`}
        trailing={isChanging ? <RowSpinner /> : menuButton}
      >
        {status !== '' && (
          <AppText variant='label' color={isPending ? 'warning' : 'primary'}>
            {status}
          </AppText>
        )}
      </ListRow>
      <ActionMenu
        isOpen={isMenuOpen}
        title={email}
        actions={actions}
        onDismiss={() => setIsMenuOpen(false)}
      />
    </>
  );
}
