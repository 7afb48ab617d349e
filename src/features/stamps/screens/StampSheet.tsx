import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';
import { DeleteStampDialog } from '../../../components/common/DeleteStampDialog';
import { LoadFailed } from '../../../components/common/LoadFailed';
import { Sheet } from '../../../components/common/Sheet';
import { getCountry } from '../../../domain/catalogue';
import { nameIn } from '../../../domain/language';
import type { Stamp } from '../../../domain/stamp';
import { deleteAndReport } from '../../../hooks/deleteAndReport';
import { useStamps } from '../../../hooks/useStamps';
import { useLanguage } from '../../../i18n/useLanguage';
import type { ScreenProps } from '../../../types/routes';
import { LeaveGuard } from '../components/LeaveGuard';
import { useClosingWrite } from '../hooks/useClosingWrite';
import { useStampForm } from '../hooks/useStampForm';
import { saveAndReport } from '../utils/saveAndReport';
import { StampSheetView } from './StampSheet.view';

type Props = ScreenProps<'StampSheet'>;

export function StampSheet(props: Props) {
  return props.route.params.stampId ? (
    <StoredStampSheet {...props} />
  ) : (
    <OneStampSheet {...props} />
  );
}

function StoredStampSheet(props: Props) {
  const { t } = useTranslation();
  const { stamps, retryLoad } = useStamps({ id: props.route.params.stampId });
  if (stamps) {
    return <OneStampSheet {...props} stamp={stamps[0]} />;
  }
  return (
    retryLoad && (
      <Sheet title={t('stamps.edit')} onClose={props.navigation.goBack}>
        <LoadFailed onRetry={retryLoad} />
      </Sheet>
    )
  );
}

function OneStampSheet({
  route,
  navigation,
  stamp,
}: Props & { stamp?: Stamp }) {
  const { t } = useTranslation();
  const language = useLanguage();
  // As it was when the sheet opened: its own write must not change it while it closes.
  const [stored] = useState(stamp);
  const [id] = useState(() => stored?.id ?? uuid.v4());
  const from = stored?.countryIso2 ?? route.params.iso2;
  const countryIso2 = route.params.moveTo ?? from;
  const moving = countryIso2 !== from;
  const { hasEdits, ...form } = useStampForm(stored);
  const { phase, closeAfter } = useClosingWrite();
  const [deleting, setDeleting] = useState(false);

  const save = () =>
    saveAndReport([{ id, countryIso2 }], form.fields, {
      stored,
      toast: moving
        ? t('stamps.movedTo', { to: nameIn(getCountry(countryIso2), language) })
        : undefined,
    });

  return (
    <>
      <StampSheetView
        {...form}
        codes={[countryIso2]}
        busy={phase !== 'idle'}
        editing={
          stored && {
            from,
            onMove: () =>
              navigation.navigate('MoveStamp', { iso2: from, stampId: id }),
            onDelete: () => setDeleting(true),
          }
        }
        onSave={() => closeAfter(save)}
        onClose={navigation.goBack}
      />
      <LeaveGuard hasEdits={hasEdits || moving} phase={phase} />
      {stored && deleting && (
        <DeleteStampDialog
          stamp={stored}
          onConfirm={() => {
            setDeleting(false);
            void closeAfter(() => deleteAndReport(stored));
          }}
          onCancel={() => setDeleting(false)}
        />
      )}
    </>
  );
}
