import { useState } from 'react';
import { useSetting } from '@/components/app/context';
import { readCoordinates } from '@/lib/coordinates/read';
import { readAngle } from '@/lib/coordinates/readAngle';
import {
  positionText,
  readPosition,
  type PositionErrors,
  type PositionMode,
  type PositionText,
} from '@/lib/flags/flagForm';
import type { LatLon } from '@/lib/geo/sphere';

/**
 * The editor's position fields. Text is rounded, so it is read back only once the user has
 * changed it: opening a flag in any format and saving it never moves it.
 */
export function usePositionForm(initial: LatLon) {
  const format = useSetting('coordFormat');
  const shownAs = (at: LatLon) => ({ at, text: positionText(at, format) });
  const [mode, setMode] = useState<PositionMode>(
    format === 'utm' || format === 'usng' ? 'utm' : 'degrees',
  );
  const [exact, setExact] = useState(() => shownAs({ lat: initial.lat, lon: initial.lon }));
  const [text, setText] = useState(exact.text);
  const [checked, setChecked] = useState(false);
  const untouched = JSON.stringify(text) === JSON.stringify(exact.text);
  const { at, errors } = untouched
    ? { at: exact.at, errors: {} as PositionErrors }
    : readPosition(mode, text);

  function fillFrom(place: LatLon) {
    const next = shownAs(place);
    setExact(next);
    setText(next.text);
  }

  return {
    mode,
    text,
    /** Undefined while there are errors. */
    at,
    /** Errors show once the user has tried to go on, and not while the first try is being typed. */
    errors: checked ? errors : {},
    check: () => setChecked(true),

    switchTo(next: PositionMode) {
      setChecked(!at);
      if (!at) return;
      fillFrom(at);
      setMode(next);
    },

    /** A whole position pasted into any one field fills them all. */
    change(field: keyof PositionText, value: string | boolean) {
      const pasted = typeof value === 'string' && value.length > String(text[field]).length + 1;
      const isOneAngle =
        (field === 'lat' || field === 'lon') && typeof readAngle(String(value), field) === 'number';
      const whole =
        pasted && !isOneAngle && /[ ,;].*\d{2}.*\S{3}/.test(value) ? readCoordinates(value) : null;
      if (whole?.at && !whole.problem) fillFrom(whole.at);
      else setText({ ...text, [field]: value });
    },
  };
}

export type PositionForm = ReturnType<typeof usePositionForm>;
