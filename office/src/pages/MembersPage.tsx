import type { OfficeMember } from '@glazeday/domain/people';
import { Plus } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AddMemberDialog } from '../components/members/AddMemberDialog';
import { MemberTable } from '../components/members/MemberTable';
import { RemoveMemberDialog } from '../components/members/RemoveMemberDialog';
import { Button } from '../components/ui/Button';
import { PageHeader } from '../components/ui/PageHeader';

export function MembersPage() {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const [memberToRemove, setMemberToRemove] = useState<OfficeMember | null>(null);

  return (
    <>
      <PageHeader
        title={t('members.title')}
        description={t('members.description')}
        actions={
          <Button icon={Plus} onClick={() => setIsAdding(true)}>
            {t('members.add.title')}
          </Button>
        }
      />
      <MemberTable onRemove={setMemberToRemove} />
      {isAdding && <AddMemberDialog onClose={() => setIsAdding(false)} />}
      {memberToRemove && (
        <RemoveMemberDialog member={memberToRemove} onClose={() => setMemberToRemove(null)} />
      )}
    </>
  );
}
