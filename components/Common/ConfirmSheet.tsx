import {useTranslation} from 'react-i18next';
import {AppText} from './AppText';
import {Button} from './Button';
import {Sheet} from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm(): void;
  onClose(): void;
}

export const ConfirmSheet = ({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
}: ConfirmSheetProps) => {
  const {t} = useTranslation();
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText color="muted">{message}</AppText>
      <Button kind="danger" label={confirmLabel} onPress={onConfirm} />
      <Button kind="quiet" label={t('cancel')} onPress={onClose} />
    </Sheet>
  );
};
