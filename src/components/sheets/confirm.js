import {useTranslation} from 'react-i18next';
import Button from '../button';
import Sheet, {useCloseSheet} from './sheet';

/** Resolves with true when the user confirms. */
export default function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
}) {
  const {t} = useTranslation();
  const closeSheet = useCloseSheet();
  return (
    <Sheet title={title} message={message}>
      <Button
        title={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={() => closeSheet(true)}
      />
      <Button
        title={cancelLabel ?? t('common.cancel')}
        variant="secondary"
        onPress={() => closeSheet(false)}
      />
    </Sheet>
  );
}
