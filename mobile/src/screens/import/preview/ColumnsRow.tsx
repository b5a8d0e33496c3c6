import { useState } from 'react';
import Table from 'lucide-react-native/icons/table';
import { useTranslation } from 'react-i18next';
import type { Column } from '@shiftworth/import';
import { ListCard, ListRow } from '../../../ui';
import { Overlay } from '../../../ui/overlays/Overlay';
import { ColumnsPage } from '../ColumnsPage';
import type { ImportFlow } from '../useImportFlow';

interface Props {
  flow: ImportFlow;
  columns: Column[];
}

/** Opens the matching over the preview, which keeps what was typed there. */
export function ColumnsRow({ flow, columns }: Props) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <ListCard>
      <ListRow
        glyph={Table}
        title={t('importing.columns.change')}
        detail={t('importing.columns.changeHint')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Overlay onClose={close}>
          <ColumnsPage
            flow={{ ...flow, goBack: close }}
            columns={columns}
            onDone={roles => {
              close();
              if (columns.some(({ role }, at) => role !== roles[at])) {
                flow.answer({ columns: roles });
              }
            }}
          />
        </Overlay>
      )}
    </ListCard>
  );
}
