import type {IconName} from '../../../components/Icon';
import type {FieldType, PointField} from '../../../types/api';
import type {MediaKind} from '../../../types/media';
import type {Formatters} from '../../../utils/formatting';
import {MEDIA_NOUNS} from '../../../utils/mediaRules';

export const FIELD_TYPES: Record<FieldType, {label: string; icon: IconName}> = {
  text: {label: 'Text', icon: 'notes'},
  number: {label: 'Number', icon: 'tag'},
  date: {label: 'Date', icon: 'event'},
  image: {label: 'Photos', icon: 'photo-camera'},
  video: {label: 'Videos', icon: 'videocam'},
  file: {label: 'Files', icon: 'attach-file'},
};

export function formatMediaCount(
  type: FieldType,
  count: number,
  formatters: Formatters,
): string {
  return formatters.formatCount(count, MEDIA_NOUNS[type as MediaKind]);
}

/** Returns a field's value as one line of text for the user. */
export function formatFieldValue(
  {type, value}: Pick<PointField, 'type' | 'value'>,
  formatters: Formatters,
): string {
  if (value === null) {
    return 'Not set';
  }
  if (Array.isArray(value)) {
    return formatMediaCount(type, value.length, formatters);
  }
  if (type === 'number') {
    return formatters.formatDecimal(value);
  }
  return type === 'date' ? formatters.formatCalendarDate(value) : value;
}
