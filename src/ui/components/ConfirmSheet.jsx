import AppText from './AppText';
import Button from './Button';
import Notice from './Notice';
import Sheet from './Sheet';

/** A sheet that asks before an action. `error` is the wording of a failed attempt. */
const ConfirmSheet = ({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isLoading = false,
  isConfirmDisabled = false,
  error,
  onConfirm,
  onClose,
  children,
  ...sheetProps
}) => (
  <Sheet
    onClose={onClose}
    footer={
      <>
        {Boolean(error) && <Notice tone="danger" message={error} />}
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isLoading={isLoading}
          isDisabled={isConfirmDisabled}
          onPress={onConfirm}
        />
        <Button
          label={cancelLabel}
          variant="plain"
          isDisabled={isLoading}
          onPress={onClose}
        />
      </>
    }
    {...sheetProps}
  >
    {Boolean(message) && <AppText color="textSecondary">{message}</AppText>}
    {children}
  </Sheet>
);

export default ConfirmSheet;
