import { createContext, useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProvided } from '../../providers/useProvided';
import { Button } from '../Button';
import { Dialog } from './Dialog';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

type Confirm = (question: Question) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

/** `await confirm({ … })` asks, and resolves to whether the user agreed. */
export function useConfirm(): Confirm {
  return useProvided(ConfirmContext);
}

export function ConfirmHost({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const [asked, setAsked] = useState<
    Question & { resolve(agreed: boolean): void }
  >();
  const confirm = useCallback<Confirm>(
    question => new Promise(resolve => setAsked({ ...question, resolve })),
    [],
  );

  function answer(agreed: boolean) {
    asked?.resolve(agreed);
    setAsked(undefined);
  }

  return (
    <ConfirmContext.Provider value={confirm}>
      {children}
      {asked && (
        <Dialog
          title={asked.title}
          message={asked.message}
          onClose={() => answer(false)}
        >
          <Button
            label={asked.confirmLabel}
            look={asked.danger ? 'danger' : 'primary'}
            onPress={() => answer(true)}
          />
          <Button
            label={asked.cancelLabel ?? t('ui.cancel')}
            look="soft"
            onPress={() => answer(false)}
          />
        </Dialog>
      )}
    </ConfirmContext.Provider>
  );
}
