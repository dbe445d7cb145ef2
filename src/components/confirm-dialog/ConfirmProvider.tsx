import { createContext, type ReactNode, useCallback, useContext, useState } from 'react';
import { View } from 'react-native';
import { type Confirmation, ConfirmDialog } from './ConfirmDialog';

type Confirm = (confirmation: Confirmation) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) throw new Error('useConfirm() needs a ConfirmProvider');
  return confirm;
}

export const ConfirmProvider = ({ children }: { children: ReactNode }) => {
  const [request, setRequest] = useState<{
    confirmation: Confirmation;
    resolve(isConfirmed: boolean): void;
  }>();
  const confirm = useCallback<Confirm>(
    (confirmation) => new Promise((resolve) => setRequest({ confirmation, resolve })),
    [],
  );

  return (
    <ConfirmContext value={confirm}>
      <View collapsable={false} aria-hidden={request !== undefined} className="flex-1">
        {children}
      </View>
      {request && (
        <ConfirmDialog
          {...request.confirmation}
          onAnswer={(isConfirmed) => {
            setRequest(undefined);
            request.resolve(isConfirmed);
          }}
        />
      )}
    </ConfirmContext>
  );
};
