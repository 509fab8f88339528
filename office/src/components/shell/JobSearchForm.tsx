import { Search } from 'lucide-react';
import { useEffect, useRef, useState, type SyntheticEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { createSearchParams, useNavigate } from 'react-router';

export function JobSearchForm() {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const inputRef = useRef<HTMLInputElement>(null);
  const [text, setText] = useState('');

  useEffect(() => {
    function handleShortcut(event: KeyboardEvent) {
      if (event.key !== 'k' || !(event.ctrlKey || event.metaKey)) return;
      // A modal dialog keeps the focus.
      if (document.activeElement?.closest('[role=dialog], [role=alertdialog]')) return;
      event.preventDefault();
      inputRef.current?.focus();
    }
    document.addEventListener('keydown', handleShortcut);
    return () => document.removeEventListener('keydown', handleShortcut);
  }, []);

  function handleSubmit(event: SyntheticEvent) {
    event.preventDefault();
    const search = createSearchParams({ search: text.trim() }).toString();
    void navigate({ pathname: '/jobs', search });
    // The job list shows the text in its own search field.
    setText('');
  }

  return (
    <form
      role="search"
      className="relative flex w-full max-w-md items-center"
      onSubmit={handleSubmit}
    >
      <Search className="pointer-events-none absolute left-3 size-4 text-ink-muted" />
      <input
        ref={inputRef}
        type="search"
        value={text}
        aria-label={t('shell.search.label')}
        aria-keyshortcuts="Control+K Meta+K"
        placeholder={t('shell.search.placeholder')}
        className="peer h-10 w-full rounded-lg bg-ground pr-3 pl-9 text-ellipsis placeholder:text-ink-muted focus-visible:-outline-offset-1"
        onChange={(event) => setText(event.target.value)}
      />
      <kbd className="pointer-events-none absolute right-2.5 hidden rounded border bg-card px-1.5 py-0.5 font-sans text-xs text-ink-muted sm:peer-placeholder-shown:block">
        {t('shell.search.shortcut')}
      </kbd>
    </form>
  );
}
