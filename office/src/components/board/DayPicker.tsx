import { addDays } from '@glazeday/domain/calendar';
import { ChevronLeft, ChevronRight } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isBoardDate } from '../../hooks/use-day-board';
import { Button, IconButton } from '../ui/Button';
import { TextField } from '../ui/Fields';

interface DayPickerProps {
  date: string;
  today: string;
  onChange: (date: string) => void;
}

export function DayPicker({ date, today, onChange }: DayPickerProps) {
  const { t } = useTranslation();
  // Holds an incomplete date while the user types.
  const [typedDate, setTypedDate] = useState<string | null>(null);

  function handleInput(text: string) {
    setTypedDate(text);
    if (isBoardDate(text)) onChange(text);
  }

  return (
    <div className="flex flex-wrap items-center gap-2">
      <Button variant="secondary" onClick={() => onChange(today)}>
        {t('board.today')}
      </Button>
      <IconButton
        label={t('board.previousDay')}
        icon={ChevronLeft}
        variant="secondary"
        onClick={() => onChange(addDays(date, -1))}
      />
      <TextField
        label={t('board.day')}
        isLabelHidden
        type="date"
        value={typedDate ?? date}
        onChange={(event) => handleInput(event.target.value)}
        onBlur={() => setTypedDate(null)}
      />
      <IconButton
        label={t('board.nextDay')}
        icon={ChevronRight}
        variant="secondary"
        onClick={() => onChange(addDays(date, 1))}
      />
    </div>
  );
}
