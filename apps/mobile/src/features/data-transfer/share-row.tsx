import type { LucideIcon } from 'lucide-react-native';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { Icon } from '../../ui/icon';
import { ButtonRow } from '../../ui/list-row';
import { type OutputFormat, useShareUserData } from './use-share-user-data';

interface ShareRowProps {
  format: OutputFormat;
  icon: LucideIcon;
  title: string;
  description?: string;
}

export function ShareRow({ format, ...label }: ShareRowProps): ReactNode {
  const share = useShareUserData(format);
  return (
    <ButtonRow
      {...label}
      trailing={<Icon icon={Share} size={20} />}
      isPending={share.isPending}
      onPress={share.run}
    />
  );
}
