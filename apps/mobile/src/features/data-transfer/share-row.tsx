import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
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
  return <ButtonRow {...label} isPending={share.isPending} onPress={share.run} />;
}
