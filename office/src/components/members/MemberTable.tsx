import type { OfficeMember } from '@glazeday/domain/people';
import { UserMinus } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/use-current-user';
import { useFormatters } from '../../hooks/use-formatters';
import { useOfficeMembers } from '../../hooks/use-people';
import { Button } from '../ui/Button';
import { DataTable, type Column } from '../ui/DataTable';
import { Pill } from '../ui/Pills';

export function MemberTable({ onRemove }: { onRemove: (member: OfficeMember) => void }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const currentUser = useCurrentUser();
  const { data: members, error, refetch } = useOfficeMembers();

  const columns: Column<OfficeMember>[] = [
    {
      id: 'email',
      header: t('members.email'),
      className: 'min-w-56 wrap-anywhere',
      renderCell: (member) => (
        <p className="flex flex-wrap items-center gap-x-2 font-medium">
          {member.email}
          {member.id === currentUser?.uid && <Pill tone="action">{t('members.you')}</Pill>}
        </p>
      ),
    },
    {
      id: 'createdAt',
      header: t('members.createdAt'),
      className: 'whitespace-nowrap max-sm:hidden',
      renderCell: (member) => formatDateTime(member.createdAt),
    },
    {
      id: 'remove',
      header: t('members.remove.open'),
      isHeaderHidden: true,
      className: 'text-right',
      renderCell: (member) =>
        members?.length === 1 ? (
          <span className="text-xs text-ink-muted">{t('common.refusal.last_office_member')}</span>
        ) : (
          <Button
            variant="ghost"
            size="sm"
            icon={UserMinus}
            aria-label={t('members.remove.openLabel', { email: member.email })}
            onClick={() => onRemove(member)}
          >
            {t('members.remove.open')}
          </Button>
        ),
    },
  ];

  return (
    <DataTable
      label={t('members.title')}
      columns={columns}
      rows={members}
      getRowId={(member) => member.id}
      error={error}
      onRetry={refetch}
    />
  );
}
