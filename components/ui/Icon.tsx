import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Building2 from 'lucide-react-native/icons/building-2';
import House from 'lucide-react-native/icons/house';
import Mountain from 'lucide-react-native/icons/mountain';
import Folder from 'lucide-react-native/icons/folder';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import FolderInput from 'lucide-react-native/icons/folder-input';
import FolderX from 'lucide-react-native/icons/folder-x';
import Send from 'lucide-react-native/icons/send';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Calculator from 'lucide-react-native/icons/calculator';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import CircleAlert from 'lucide-react-native/icons/circle-alert';

import Columns2 from 'lucide-react-native/icons/columns-2';
import Copy from 'lucide-react-native/icons/copy';
import Cylinder from 'lucide-react-native/icons/cylinder';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Fan from 'lucide-react-native/icons/fan';
import FileText from 'lucide-react-native/icons/file-text';
import Gauge from 'lucide-react-native/icons/gauge';
import History from 'lucide-react-native/icons/history';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import Info from 'lucide-react-native/icons/info';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import Lock from 'lucide-react-native/icons/lock';
import Minus from 'lucide-react-native/icons/minus';
import Moon from 'lucide-react-native/icons/moon';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import ShowerHead from 'lucide-react-native/icons/shower-head';
import Sigma from 'lucide-react-native/icons/sigma';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserRound from 'lucide-react-native/icons/user-round';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flame from 'lucide-react-native/icons/flame';
import Droplets from 'lucide-react-native/icons/droplets';
import Bath from 'lucide-react-native/icons/bath';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import GitFork from 'lucide-react-native/icons/git-fork';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Ruler from 'lucide-react-native/icons/ruler';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Waves from 'lucide-react-native/icons/waves';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import Funnel from 'lucide-react-native/icons/funnel';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Table from 'lucide-react-native/icons/table';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Box from 'lucide-react-native/icons/box';
import Sheet from 'lucide-react-native/icons/sheet';
import CircleGauge from 'lucide-react-native/icons/circle-gauge';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { PixelRatio } from 'react-native';

import type { ColorName } from '../../lib/theme/colors';
import { LIMITED_FONT_SCALE } from '../../lib/theme/metrics';
import { useTheme } from '../../providers/ThemeProvider';

// Imported one by one, because the package's index would add every icon to the bundle.
const ICONS = {
  'arrow-left': ArrowLeft,
  'arrow-right': ArrowRight,
  'badge-check': BadgeCheck,
  bookmark: Bookmark,
  calculator: Calculator,
  check: Check,
  'chevron-down': ChevronDown,
  'chevron-right': ChevronRight,
  'chevrons-up-down': ChevronsUpDown,
  'circle-alert': CircleAlert,

  'columns-2': Columns2,
  copy: Copy,
  cylinder: Cylinder,
  'eye-off': EyeOff,
  fan: Fan,
  'file-text': FileText,
  gauge: Gauge,
  history: History,
  infinity: InfinityIcon,
  info: Info,
  'keyboard-off': KeyboardOff,
  lock: Lock,
  minus: Minus,
  moon: Moon,
  pencil: Pencil,
  plus: Plus,
  'rotate-ccw': RotateCcw,
  search: Search,
  settings: Settings,
  'shower-head': ShowerHead,
  sigma: Sigma,
  'trash-2': Trash2,
  'triangle-alert': TriangleAlert,
  'user-round': UserRound,
  'undo-2': Undo2,
  'redo-2': Redo2,
  ellipsis: Ellipsis,
  flame: Flame,
  droplets: Droplets,
  bath: Bath,
  'corner-down-right': CornerDownRight,
  'git-fork': GitFork,
  'lock-open': LockOpen,
  ruler: Ruler,
  'layout-template': LayoutTemplate,
  'refresh-cw': RefreshCw,
  waves: Waves,
  'arrow-up': ArrowUp,
  'arrow-down': ArrowDown,
  funnel: Funnel,
  'shield-check': ShieldCheck,
  'circle-dashed': CircleDashed,
  archive: Archive,
  'archive-restore': ArchiveRestore,
  'building-2': Building2,
  house: House,
  mountain: Mountain,
  folder: Folder,
  'folder-plus': FolderPlus,
  'folder-input': FolderInput,
  'folder-x': FolderX,
  send: Send,
  circle: Circle,
  'circle-check': CircleCheck,
  'chevron-up': ChevronUp,
  table: Table,
  'list-checks': ListChecks,
  box: Box,
  sheet: Sheet,
  'circle-gauge': CircleGauge,
  'map-pin': MapPin,
  x: X,
};

export type IconName = keyof typeof ICONS;

interface Props {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control or text beside an icon carries its meaning. Grows with the text size. */
export const Icon = memo(function Icon({
  name,
  color = 'primary',
  size = 20,
}: Props): ReactElement {
  const { colors } = useTheme();
  const LucideIcon = ICONS[name];
  const scale = Math.min(Math.max(PixelRatio.getFontScale(), 1), LIMITED_FONT_SCALE);
  return <LucideIcon color={colors[color]} size={size * scale} aria-hidden />;
});
