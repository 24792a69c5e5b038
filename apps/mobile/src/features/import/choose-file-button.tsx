import type { ComponentProps, ReactNode } from 'react';
import { useDocumentPicker } from '../../hooks/use-document-picker';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../../ui/button';

type ChooseFileButtonProps = Pick<ComponentProps<typeof Button>, 'label' | 'variant'>;

export function ChooseFileButton(props: ChooseFileButtonProps): ReactNode {
  const navigation = useAppNavigation();
  const picker = useDocumentPicker((document) => navigation.replace('Import', { document }));
  return <Button {...props} isPending={picker.isPending} onPress={picker.run} />;
}
