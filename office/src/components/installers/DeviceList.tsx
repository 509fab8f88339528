import type { Device, DeviceState } from '@glazeday/domain/people';
import { Lock, Smartphone } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/use-formatters';
import { Button } from '../ui/Button';
import { Pill } from '../ui/Pills';
import type { Tone } from '../ui/tones';
import { LockDeviceDialog } from './LockDeviceDialog';

const STATE_ORDER: DeviceState[] = ['active', 'pending', 'locked'];
const STATE_TONES: Record<DeviceState, Tone> = {
  active: 'done',
  pending: 'time',
  locked: 'danger',
};

export function DeviceList({ devices }: { devices: Device[] }) {
  const { t } = useTranslation();
  if (devices.length === 0) return <p className="text-ink-muted">{t('installers.devices.none')}</p>;

  const sortedDevices = STATE_ORDER.flatMap((state) =>
    devices.filter((device) => device.state === state),
  );
  return (
    <ul className="max-w-xl space-y-2">
      {sortedDevices.map((device) => (
        <DeviceItem key={device.id} device={device} />
      ))}
    </ul>
  );
}

function DeviceItem({ device }: { device: Device }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const [isLocking, setIsLocking] = useState(false);
  const isLocked = device.state === 'locked';

  return (
    <li className="flex items-center gap-3 rounded-lg border bg-card py-2 pr-2 pl-3">
      <Smartphone className="size-5 shrink-0 text-ink-muted" />
      <div className="min-w-0 flex-1 space-y-0.5">
        <p className="flex flex-wrap items-center gap-x-2 gap-y-1 font-medium wrap-anywhere">
          {device.name || t('installers.devices.unnamed')}
          <Pill tone={STATE_TONES[device.state]}>
            {t(`installers.devices.state.${device.state}`)}
          </Pill>
        </p>
        <p className="text-xs text-ink-muted">
          {device.lastContactAt ? (
            <>
              {t('installers.devices.lastContact', { time: formatDateTime(device.lastContactAt) })}
              {' · '}
              <span className={device.unsentCount > 0 ? 'font-semibold text-time' : undefined}>
                {t('installers.devices.unsent', { count: device.unsentCount })}
              </span>
            </>
          ) : (
            t('installers.devices.noContact')
          )}
        </p>
      </div>
      {!isLocked && (
        <Button
          variant="ghost"
          size="sm"
          icon={Lock}
          aria-label={t('installers.lock.openLabel', { name: device.name })}
          onClick={() => setIsLocking(true)}
        >
          {t('installers.lock.open')}
        </Button>
      )}
      {isLocking && <LockDeviceDialog device={device} onClose={() => setIsLocking(false)} />}
    </li>
  );
}
