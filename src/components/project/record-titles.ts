import type { TFunction } from 'i18next';
import FileText from 'lucide-react-native/icons/file-text';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import ImageGlyph from 'lucide-react-native/icons/image';
import LandPlot from 'lucide-react-native/icons/land-plot';
import MapPin from 'lucide-react-native/icons/map-pin';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { getParcelTitle } from '@/domain/shape/shape';
import type { RecordType, SyncRecord } from '@/domain/records/records';
import type { Glyph } from '@/ui/icon';
import { POINT_GLYPHS } from '../shape/point-glyphs';

const MAX_NOTE_TITLE_LENGTH = 80;

export const RECORD_GLYPHS: Record<
  Exclude<RecordType, 'attachment'> | 'photo' | 'document',
  Glyph
> = {
  project: FolderOpen,
  parcel: LandPlot,
  drawing: PencilRuler,
  note: StickyNote,
  photo: ImageGlyph,
  document: FileText,
  'corner-record': MapPin,
};

export function getRecordGlyph(record: SyncRecord): Glyph {
  if (record.type === 'drawing' && record.pointType) {
    return POINT_GLYPHS[record.pointType];
  }
  return RECORD_GLYPHS[record.type === 'attachment' ? record.attachmentType : record.type];
}

/** The start of the note's first line. */
export function getNoteTitle(t: TFunction, text: string): string {
  const characters = Array.from(text.trim().split('\n')[0]);
  if (characters.length === 0) {
    return t('note.empty');
  }
  const title = characters.slice(0, MAX_NOTE_TITLE_LENGTH).join('');
  return characters.length > MAX_NOTE_TITLE_LENGTH ? `${title}…` : title;
}

export function getRecordTitle(t: TFunction, record: SyncRecord): string {
  switch (record.type) {
    case 'project':
      return record.name;
    case 'parcel':
      return record.name ? record.name : getParcelTitle(record.summary);
    case 'drawing':
      return record.name ? record.name : t('shape.untitledDrawing');
    case 'note':
      return getNoteTitle(t, record.text);
    case 'attachment':
      return record.caption ? record.caption : record.fileName;
    case 'corner-record':
      return t('common.cornerNumber', { number: record.cornerNumber });
  }
}
