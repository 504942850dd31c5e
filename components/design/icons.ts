// One import each: the package's index would add every icon, 2.8 MB of bytecode.
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Building2 from 'lucide-react-native/icons/building-2';
import Calculator from 'lucide-react-native/icons/calculator';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartBarBig from 'lucide-react-native/icons/chart-bar-big';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Clock from 'lucide-react-native/icons/clock';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Equal from 'lucide-react-native/icons/equal';
import Eraser from 'lucide-react-native/icons/eraser';
import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import FileUp from 'lucide-react-native/icons/file-up';
import Globe from 'lucide-react-native/icons/globe';
import Hotel from 'lucide-react-native/icons/hotel';
import Info from 'lucide-react-native/icons/info';
import Landmark from 'lucide-react-native/icons/landmark';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Moon from 'lucide-react-native/icons/moon';
import Pencil from 'lucide-react-native/icons/pencil';
import Percent from 'lucide-react-native/icons/percent';
import Plus from 'lucide-react-native/icons/plus';
import Printer from 'lucide-react-native/icons/printer';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Repeat from 'lucide-react-native/icons/repeat';
import Route from 'lucide-react-native/icons/route';
import Scale from 'lucide-react-native/icons/scale';
import Search from 'lucide-react-native/icons/search';
import Send from 'lucide-react-native/icons/send';
import Settings from 'lucide-react-native/icons/settings';
import Share2 from 'lucide-react-native/icons/share-2';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Utensils from 'lucide-react-native/icons/utensils';
import X from 'lucide-react-native/icons/x';

/** Icons by what they mean in Legua. */
export const ICONS = {
  add: Plus,
  back: ArrowLeft,
  backup: Download,
  both: Hotel,
  calculator: Calculator,
  calendar: CalendarDays,
  check: Check,
  clear: Eraser,
  clock: Clock,
  close: X,
  collapse: ChevronUp,
  company: Building2,
  compare: ChartBarBig,
  damaged: FileExclamationPoint,
  dark: Moon,
  delete: Trash2,
  document: FileText,
  done: CircleCheck,
  edit: Pencil,
  equal: Equal,
  expand: ChevronDown,
  failed: CircleAlert,
  forward: ChevronRight,
  info: Info,
  language: Globe,
  light: Sun,
  lodging: BedDouble,
  meals: Utensils,
  more: Ellipsis,
  none: CircleSlash,
  percent: Percent,
  place: MapPin,
  print: Printer,
  private: ShieldCheck,
  recalculate: RefreshCw,
  region: MapIcon,
  repeat: Repeat,
  report: ChartNoAxesColumn,
  restore: FileUp,
  route: Route,
  scale: Scale,
  search: Search,
  send: Send,
  settings: Settings,
  share: Share2,
  source: Landmark,
  spreadsheet: FileSpreadsheet,
  system: SunMoon,
  warning: TriangleAlert,
};

export type IconName = keyof typeof ICONS;
