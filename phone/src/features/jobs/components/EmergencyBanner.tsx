import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Siren from 'lucide-react-native/icons/siren';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useNotices } from '../../../queries/hooks';
import { useDismissNotice } from '../hooks/use-dismiss-notice';

/** Sits in the header, where it cannot scroll out of view, until the emergency is opened. */
export function EmergencyBanner() {
  const { t } = useTranslation();
  const dismissNotice = useDismissNotice();
  const notice = useNotices().data?.find(({ type }) => type === 'new_emergency');
  if (!notice) return null;

  return (
    <Pressable
      role="button"
      onPress={() => {
        dismissNotice(notice.id);
        router.navigate(`/job/${notice.job.id}`);
      }}
      className="flex-row items-center gap-3 rounded-2xl bg-danger py-2 pl-4 pr-2 active:opacity-80"
    >
      <Icon icon={Siren} color="on-chrome" size={28} />
      <View className="flex-1">
        <Text variant="heading" color="on-chrome">
          {t('jobs.notices.newEmergency')}
        </Text>
        <Text color="on-chrome" numberOfLines={1}>
          {notice.job.slotStart} · {notice.job.street}
        </Text>
      </View>
      <Icon icon={ChevronRight} color="on-chrome" size={24} />
    </Pressable>
  );
}
