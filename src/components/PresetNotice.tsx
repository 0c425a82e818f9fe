import { noticeFor } from '../contest/rules/presets';
import type { Preset } from '../contest/types';
import { Note } from './Note';

export function PresetNotice({ preset }: { readonly preset: Preset }) {
  const notice = noticeFor(preset);
  return notice ? <Note tone="warning">{notice}</Note> : null;
}
