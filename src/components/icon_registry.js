// Each icon has its own import because the package's index adds 2 MB to the bundle.
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Bell from 'lucide-react-native/icons/bell';
import Calendar from 'lucide-react-native/icons/calendar';
import Camera from 'lucide-react-native/icons/camera';
import CaseSensitive from 'lucide-react-native/icons/case-sensitive';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FilePlus from 'lucide-react-native/icons/file-plus';
import FileText from 'lucide-react-native/icons/file-text';
import GitMerge from 'lucide-react-native/icons/git-merge';
import Globe from 'lucide-react-native/icons/globe';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Images from 'lucide-react-native/icons/images';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import Layers from 'lucide-react-native/icons/layers';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ScanText from 'lucide-react-native/icons/scan-text';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import Share from 'lucide-react-native/icons/share';
import Shield from 'lucide-react-native/icons/shield';
import Split from 'lucide-react-native/icons/split';
import Square from 'lucide-react-native/icons/square';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Upload from 'lucide-react-native/icons/upload';
import User from 'lucide-react-native/icons/user';
import X from 'lucide-react-native/icons/x';

export const ICONS = {
  add: {SvgIcon: Plus, symbolName: 'plus'},
  alert: {SvgIcon: CircleAlert, symbolName: 'exclamationmark.circle'},
  arrowUp: {SvgIcon: ArrowUp, symbolName: 'arrow.up'},
  bell: {SvgIcon: Bell, symbolName: 'bell'},
  briefs: {SvgIcon: NotebookText, symbolName: 'book.closed'},
  calendar: {SvgIcon: Calendar, symbolName: 'calendar'},
  camera: {SvgIcon: Camera, symbolName: 'camera'},
  check: {SvgIcon: Check, symbolName: 'checkmark'},
  checkCircle: {SvgIcon: CircleCheck, symbolName: 'checkmark.circle'},
  chevronBack: {
    SvgIcon: ChevronLeft,
    symbolName: 'chevron.left',
    isDirectional: true,
  },
  chevronDown: {SvgIcon: ChevronDown, symbolName: 'chevron.down'},
  chevronForward: {
    SvgIcon: ChevronRight,
    symbolName: 'chevron.right',
    isDirectional: true,
  },
  chevronUp: {SvgIcon: ChevronUp, symbolName: 'chevron.up'},
  clear: {SvgIcon: CircleX, symbolName: 'xmark.circle.fill'},
  clock: {SvgIcon: Clock, symbolName: 'clock'},
  close: {SvgIcon: X, symbolName: 'xmark'},
  copy: {SvgIcon: Copy, symbolName: 'doc.on.doc'},
  document: {SvgIcon: FileText, symbolName: 'doc.text'},
  documentAdd: {SvgIcon: FilePlus, symbolName: 'doc.badge.plus'},
  download: {SvgIcon: Download, symbolName: 'arrow.down.circle'},
  edit: {SvgIcon: Pencil, symbolName: 'pencil'},
  globe: {SvgIcon: Globe, symbolName: 'globe'},
  info: {SvgIcon: Info, symbolName: 'info.circle'},
  languages: {SvgIcon: Languages, symbolName: 'character.bubble'},
  mail: {SvgIcon: Mail, symbolName: 'envelope'},
  merge: {SvgIcon: GitMerge, symbolName: 'arrow.triangle.merge'},
  microphone: {SvgIcon: Mic, symbolName: 'mic'},
  microphoneOff: {SvgIcon: MicOff, symbolName: 'mic.slash'},
  more: {SvgIcon: Ellipsis, symbolName: 'ellipsis'},
  offline: {SvgIcon: CloudOff, symbolName: 'icloud.slash'},
  pause: {SvgIcon: Pause, symbolName: 'pause'},
  pauseCircle: {SvgIcon: CirclePause, symbolName: 'pause.circle'},
  person: {SvgIcon: User, symbolName: 'person'},
  personCircle: {SvgIcon: CircleUserRound, symbolName: 'person.crop.circle'},
  photos: {SvgIcon: Images, symbolName: 'photo.on.rectangle'},
  plainLanguage: {SvgIcon: CaseSensitive, symbolName: 'textformat'},
  plan: {SvgIcon: ListOrdered, symbolName: 'list.number'},
  play: {SvgIcon: Play, symbolName: 'play.fill', isFilled: true},
  playCircle: {SvgIcon: CirclePlay, symbolName: 'play.circle'},
  question: {SvgIcon: MessageCircle, symbolName: 'bubble.left'},
  refresh: {SvgIcon: RefreshCw, symbolName: 'arrow.triangle.2.circlepath'},
  scan: {SvgIcon: ScanText, symbolName: 'doc.text.viewfinder'},
  search: {SvgIcon: Search, symbolName: 'magnifyingglass'},
  searchOff: {SvgIcon: SearchX, symbolName: 'magnifyingglass'},
  sessions: {SvgIcon: Layers, symbolName: 'square.stack'},
  share: {SvgIcon: Share, symbolName: 'square.and.arrow.up'},
  shield: {SvgIcon: Shield, symbolName: 'shield'},
  signOut: {
    SvgIcon: LogOut,
    symbolName: 'arrow.right.square',
    isDirectional: true,
  },
  split: {SvgIcon: Split, symbolName: 'arrow.triangle.branch'},
  stop: {SvgIcon: Square, symbolName: 'stop.fill', isFilled: true},
  storage: {SvgIcon: HardDrive, symbolName: 'internaldrive'},
  trash: {SvgIcon: Trash2, symbolName: 'trash'},
  upload: {SvgIcon: Upload, symbolName: 'arrow.up.circle'},
  warning: {SvgIcon: TriangleAlert, symbolName: 'exclamationmark.triangle'},
  waveform: {SvgIcon: AudioLines, symbolName: 'waveform'},
};
