import { useEffect, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import type { DateTimeDialogProps } from '../../mobile/src/services/DateTimeDialog';

export function BrowserDateTimeDialog({
  mode,
  title,
  value,
  onPick,
  onCancel,
}: DateTimeDialogProps) {
  const dialog = useRef<HTMLDialogElement>(null);
  const [chosen, setChosen] = useState(value);

  useEffect(() => dialog.current?.showModal(), []);

  return createPortal(
    <dialog ref={dialog} onCancel={onCancel}>
      <form action={() => onPick(chosen)}>
        <label>
          {title}
          <input
            type={mode}
            required
            value={chosen}
            onChange={event => setChosen(event.target.value)}
          />
        </label>
        <button type="button" onClick={onCancel}>
          Cancel
        </button>
        <button type="submit">Done</button>
      </form>
    </dialog>,
    document.body,
  );
}
