import {
  Building2,
  ChartNoAxesGantt,
  ClipboardList,
  HardHat,
  ListChecks,
  LogOut,
  ReceiptText,
  Settings,
} from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { NavLink } from 'react-router';
import { useSettings } from '../../hooks/use-company';
import { useCurrentUser } from '../../hooks/use-current-user';
import { signOut } from '../../services/sign-in';
import { Wordmark } from './Wordmark';

const SECTIONS = [
  {
    name: 'work',
    links: [
      { name: 'board', path: '/', icon: ChartNoAxesGantt },
      { name: 'jobs', path: '/jobs', icon: ClipboardList },
      { name: 'invoicing', path: '/invoicing', icon: ReceiptText },
    ],
  },
  {
    name: 'company',
    links: [
      { name: 'installers', path: '/installers', icon: HardHat },
      { name: 'members', path: '/members', icon: Building2 },
      { name: 'rules', path: '/rules', icon: ListChecks },
      { name: 'settings', path: '/settings', icon: Settings },
    ],
  },
] as const;

const ITEM_CLASSES =
  'flex h-10 w-full items-center gap-3 rounded-lg px-3 font-medium text-on-chrome-muted hover:bg-chrome-raised hover:text-on-chrome aria-[current=page]:bg-chrome-raised aria-[current=page]:text-accent';

export function SideNavigation({ onNavigate }: { onNavigate?: () => void }) {
  const { t } = useTranslation();
  const companyName = useSettings().name;
  const email = useCurrentUser()?.email ?? '';

  return (
    <nav
      aria-label={t('shell.navigation')}
      className="surface-chrome flex h-full flex-col gap-5 overflow-y-auto px-3 py-2.5"
    >
      <Wordmark />
      {SECTIONS.map((section) => (
        <div key={section.name}>
          <p className="px-3 pb-2 text-xs font-medium tracking-wide text-on-chrome-muted uppercase">
            {t(`shell.sections.${section.name}`)}
          </p>
          <ul className="space-y-0.5">
            {section.links.map(({ name, path, icon: Icon }) => (
              <li key={name}>
                <NavLink to={path} className={ITEM_CLASSES} onClick={onNavigate}>
                  <Icon className="size-4.5" />
                  {t(`shell.pages.${name}`)}
                </NavLink>
              </li>
            ))}
          </ul>
        </div>
      ))}
      <div className="mt-auto border-t border-chrome-raised pt-3">
        <p className="truncate px-3 font-medium" title={companyName}>
          {companyName}
        </p>
        <p className="mb-2 truncate px-3 text-xs text-on-chrome-muted" title={email}>
          {email}
        </p>
        <button type="button" className={ITEM_CLASSES} onClick={() => void signOut()}>
          <LogOut className="size-4.5" />
          {t('signIn.signOut')}
        </button>
      </div>
    </nav>
  );
}
