import type { OfficeMember } from '@glazeday/domain/people';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/use-current-user';
import { useOfficeCommand } from '../../hooks/use-office-command';
import { showToast } from '../../services/toasts';
import { ConfirmDialog } from '../ui/ConfirmDialog';

interface RemoveMemberDialogProps {
  member: OfficeMember;
  onClose: () => void;
}

export function RemoveMemberDialog({ member, onClose }: RemoveMemberDialogProps) {
  const { t } = useTranslation();
  const isCurrentUser = useCurrentUser()?.uid === member.id;
  const removeMember = useOfficeCommand('removeOfficeMember', {
    onSuccess() {
      showToast(t('members.remove.success', { email: member.email }));
      onClose();
    },
  });

  return (
    <ConfirmDialog
      title={t('members.remove.title', { email: member.email })}
      description={
        isCurrentUser ? t('members.remove.ownDescription') : t('members.remove.description')
      }
      confirmLabel={t('members.remove.confirm')}
      variant="danger"
      isPending={removeMember.isPending}
      onConfirm={() => removeMember.mutate({ memberId: member.id })}
      onClose={onClose}
    />
  );
}
