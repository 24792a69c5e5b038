import type { ImportFormat } from '@mood-habit-journal/domain';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Repeat from 'lucide-react-native/icons/repeat';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';

const DAYLIO = { key: 'daylio', name: 'Daylio', icon: NotebookPen } as const;
const LOOP = { key: 'loop', name: 'Loop Habit Tracker', icon: Repeat } as const;
const PIXY = { key: 'pixy', name: 'Pixy', icon: Grid3x3 } as const;

export const SOURCE_APPS = [DAYLIO, LOOP, PIXY];

export const APP_NAMES_BY_FORMAT: Record<ImportFormat, string> = {
  daylioCsv: DAYLIO.name,
  daylioBackup: DAYLIO.name,
  loopArchive: LOOP.name,
  pixyJson: PIXY.name,
  pixyCsv: PIXY.name,
};
